<!doctype html>
<html lang="en-GB">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <title>Hereabouts</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="/preview.css" />
  </head>
  <!-- The closing body tag is omitted because Expo would insert the phone's entry point before it. -->
  <body>
    <div id="root"></div>
    <script src="/dev/preview.bundle?platform=web&dev=true" defer></script>
