import { SegmentedControl } from '@/shared/ui';

const FLOATING_VIEWS = [
  { value: 'list', label: 'List' },
  { value: 'map', label: 'Map' },
] as const;

const VIEWS = [
  { ...FLOATING_VIEWS[0], icon: 'list' },
  { ...FLOATING_VIEWS[1], icon: 'map-outline' },
] as const;

export function ViewToggle({ view, onToggle }: { view: 'list' | 'map'; onToggle(): void }) {
  const isFloating = view === 'map';
  return (
    <SegmentedControl
      label="Show results as"
      options={isFloating ? FLOATING_VIEWS : VIEWS}
      value={view}
      isFloating={isFloating}
      onChange={(newView) => newView !== view && onToggle()}
    />
  );
}
