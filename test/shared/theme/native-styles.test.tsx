import { render, screen } from 'nativewind/test';
import { View } from 'react-native';

import { ThemeScope } from '@/shared/theme/ThemeScope';

import tailwindConfig from '../../../tailwind.config';

// An optional Tailwind plugin that NativeWind's test renderer imports and the app does not use.
jest.mock('@tailwindcss/container-queries', () => () => undefined, { virtual: true });

// The browser preview uses real CSS, so only this test sees the styles that NativeWind computes on a phone.
test('resolves colour classes from the nearest theme scope', async () => {
  await render(
    <ThemeScope scheme="light">
      <ThemeScope scheme="dark">
        <View testID="subject" className="rounded-card border-error/50 bg-surface p-4" />
      </ThemeScope>
    </ThemeScope>,
    { config: { theme: tailwindConfig.theme, safelist: ['rounded-card', 'border-error/50', 'bg-surface', 'p-4'] } },
  );

  expect(screen.getByTestId('subject').props.style).toEqual({
    backgroundColor: 'rgba(35, 27, 20, 1)',
    borderColor: 'rgba(242, 144, 159, 0.5)',
    borderRadius: 22,
    padding: 16,
  });
});
