import { useEffect, useState } from 'react';

import { useAppFonts } from '@/shared/theme/useAppFonts';

import { getDeviceSettings, subscribeToDeviceSettings, updateDeviceSettings } from './device-settings';
import { INBOX_URL } from './preview-urls';

const PERMISSION_OPTIONS = { granted: 'Allowed', undetermined: 'Not asked yet', denied: 'Refused' };

const SELECTS = [
  {
    name: 'position',
    label: 'Position',
    options: {
      inside: 'Inside the region',
      outside: 'Outside the region',
      'follow-route': 'Follow the route',
      'leave-route': 'Leave the route',
      'no-fix': 'No fix',
      'services-off': 'Location off',
    },
  },
  { name: 'locationPermission', label: 'Location', options: PERMISSION_OPTIONS },
  { name: 'cameraPermission', label: 'Camera', options: PERMISSION_OPTIONS },
  { name: 'libraryPermission', label: 'Photos', options: PERMISSION_OPTIONS },
] as const;

const CHECKBOXES = [
  { name: 'isOffline', label: 'Offline' },
  { name: 'hasLargeText', label: 'Large text' },
] as const;

/** Shows this same page in a phone-sized iframe, so that the app sees a phone-sized window. */
export function PhoneFrame() {
  const [settings, setSettings] = useState(getDeviceSettings);
  useEffect(() => subscribeToDeviceSettings(setSettings), []);
  useAppFonts();

  return (
    <main className="frame-page">
      <iframe title="Hereabouts" src={window.location.href} />
      <section className="frame-controls" aria-label="Simulated phone">
        <h1>Hereabouts</h1>
        <p>A browser preview of the phone app. These controls stand in for the phone.</p>
        {SELECTS.map(({ name, label, options }) => (
          <label key={name}>
            {label}
            <select
              value={String(settings[name])}
              onChange={(event) => updateDeviceSettings({ [name]: event.target.value })}
            >
              {Object.entries(options).map(([value, text]) => (
                <option key={value} value={value}>
                  {text}
                </option>
              ))}
            </select>
          </label>
        ))}
        {CHECKBOXES.map(({ name, label }) => (
          <label key={name}>
            {label}
            <input
              type="checkbox"
              checked={settings[name]}
              onChange={(event) => updateDeviceSettings({ [name]: event.target.checked })}
            />
          </label>
        ))}
        <a href={INBOX_URL} target="_blank" rel="noreferrer">
          Open the mail inbox
        </a>
      </section>
    </main>
  );
}
