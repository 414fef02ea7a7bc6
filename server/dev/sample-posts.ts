import { DateTime } from 'luxon';
import type { AppContext } from '../src/context.js';
import { savePost } from '../src/modules/feed/service.js';

/** Publishes a few posts about the imported region, replacing those of an earlier run. */
export async function seedSamplePosts(context: AppContext): Promise<void> {
  const { stops, routes } = context.regionStore.getRegion();
  const now = DateTime.fromJSDate(context.clock.now());
  const formatOffset = (hours: number) => now.plus({ hours }).toJSDate().toISOString();

  const route = routes.find((candidate) => candidate.mode === 'bus');
  const stop = stops.findLast((candidate) => route && candidate.routeIds.includes(route.id));
  if (route && stop) {
    await savePost(context, {
      id: 'sample-roadworks',
      text: `Roadworks near ${stop.name} may delay route ${route.number} by up to 10 minutes this week.`,
      postedAt: formatOffset(-0.6),
      url: 'https://council.example/roadworks',
      routeNumbers: [route.number],
      stopIds: [stop.id],
      endsAt: formatOffset(5 * 24),
    });
  }

  const generalPosts = [
    { hoursAgo: 4, text: 'The riverside cycle path has reopened after resurfacing. Thank you for your patience.' },
    {
      hoursAgo: 27,
      text: 'Free cycle training for adults starts next month. Bikes and helmets are provided.',
      url: 'https://council.example/cycle-training',
    },
    {
      hoursAgo: 76,
      text: 'Seen a broken shelter or a missing timetable? Report it from the Services tab and follow the repair.',
    },
    {
      hoursAgo: 150,
      text: 'Have your say on evening bus services. The survey takes about five minutes.',
      url: 'https://council.example/bus-survey',
    },
  ];
  for (const [index, { hoursAgo, ...post }] of generalPosts.entries()) {
    await savePost(context, { ...post, id: `sample-${index}`, postedAt: formatOffset(-hoursAgo) });
  }
}
