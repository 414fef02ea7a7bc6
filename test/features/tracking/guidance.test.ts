import { describeGuidance } from '@/features/tracking/guidance/guidance';
import { buildReplan } from '@/features/tracking/guidance/replan-request';

import {
  BUS_73,
  BUS_8,
  BUS_LEGS,
  createJourney,
  createLiveStatus,
  createState,
  toCoordinate,
  WALK_TO_STOP,
} from './journey-fixture';

function getGuidance(...stateArguments: Parameters<typeof createState>) {
  return describeGuidance(createState(...stateArguments));
}

describe('on a street', () => {
  test('the first instruction says which way to set off', () => {
    expect(getGuidance(BUS_LEGS, [0, 0], '08:42')?.instruction).toBe('Head east on High Street');
  });

  test('the next turn comes with the distance to it', () => {
    expect(getGuidance(BUS_LEGS, [50, 0], '08:43')).toMatchObject({
      instruction: 'Turn left onto Bridge Street',
      figure: '150\u00A0m',
      spokenFigure: '150 metres',
    });
  });

  test('a turn stays on show while it is being made', () => {
    expect(getGuidance(BUS_LEGS, [200, 4], '08:44')).toMatchObject({
      instruction: 'Turn left onto Bridge Street',
      figure: 'Now',
    });
  });

  test('a cyclist sees the step after the next one', () => {
    expect(getGuidance([{ ...WALK_TO_STOP, mode: 'cycle' }], [50, 0], '08:43')).toMatchObject({
      label: 'Cycling',
      detail: 'Then arrive at Market Square',
    });
  });

  test('a traveller with time to spare is told when to leave', () => {
    expect(getGuidance(BUS_LEGS, [0, 0], '08:20')?.label).toBe('Leave by 08:43 · Leg 1 of 3');
  });
});

describe('at the stop', () => {
  test('a live departure counts down and gives its delay', () => {
    const guidance = getGuidance(BUS_LEGS, [200, 100], '08:46', { 1: createLiveStatus('08:52', '09:02') });

    expect(guidance).toMatchObject({ figure: '6 min', departure: { status: 'live', statusText: '4 min late' } });
  });

  test('a departure that has passed shows its time instead of "Due"', () => {
    expect(getGuidance(BUS_LEGS, [200, 100], '08:55')?.figure).toBe('08:48');
  });

  test('a departure with no live data is labelled scheduled', () => {
    expect(getGuidance(BUS_LEGS, [200, 100], '08:44')).toMatchObject({
      figure: '08:48',
      departure: { status: 'scheduled', statusText: 'Scheduled' },
    });
  });
});

describe('on board', () => {
  test('the stops to go include the stop to get off at', () => {
    expect(getGuidance(BUS_LEGS, [1150, 100], '08:53')).toMatchObject({
      label: 'On the 73 · Leg 2 of 3',
      figure: '850\u00A0m',
      instruction: 'Get off at Maindee Square',
      detail: '2 stops to go, then walk 150\u00A0m',
    });
  });

  test('there is no alert while the bus stands at the stop before', () => {
    expect(getGuidance(BUS_LEGS, [1410, 100], '08:56')?.alert).toBeUndefined();
  });

  test('the alert comes once the bus has left the stop before', () => {
    expect(getGuidance(BUS_LEGS, [1450, 100], '08:56')?.alert).toBe('alighting');
  });

  test('there is no alert while the next stop is still far away', () => {
    expect(getGuidance([BUS_8], [2000, 1000], '09:04')?.alert).toBeUndefined();
  });

  test('a passenger whose bus continues as the next trip is told to stay on', () => {
    const guidance = getGuidance([BUS_73, { ...BUS_8, staysAboard: true }], [1900, 100], '08:57');

    expect(guidance).toMatchObject({ instruction: 'Stay on board at Maindee Square', alert: undefined });
  });
});

describe('planning again', () => {
  const { request } = createJourney();

  test('leaves now from the latest fix, whatever time was first asked for', () => {
    const original = { ...request, when: '2027-01-12T09:00:00Z', whenType: 'arrive' as const };

    expect(buildReplan(original, createState(BUS_LEGS, [50, -200], '08:43')).request).toEqual({
      ...request,
      from: { label: 'Current location', ...toCoordinate([50, -200]) },
      whenType: 'depart',
    });
  });

  test('starts at the next change for a passenger whose later bus is cancelled', () => {
    const statuses = { 0: createLiveStatus('08:48', '08:59'), 1: createLiveStatus('09:02', '09:10', 'cancelled') };

    expect(buildReplan(request, createState([BUS_73, BUS_8], [800, 100], '08:50', statuses)).request).toMatchObject({
      from: { stopId: 'Maindee Square' },
      when: '2027-01-12T08:59:00.000Z',
    });
  });
});
