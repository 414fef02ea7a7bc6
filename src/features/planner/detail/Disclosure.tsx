import { useState, type ReactNode } from 'react';
import { Pressable } from 'react-native';

import { Icon, Text } from '@/shared/ui';

interface DisclosureProps {
  summary: string;
  spokenSummary: string;
  isInitiallyExpanded?: boolean;
  children: ReactNode;
}

export function Disclosure({ summary, spokenSummary, isInitiallyExpanded = false, children }: DisclosureProps) {
  const [isExpanded, setIsExpanded] = useState(isInitiallyExpanded);
  return (
    <>
      <Pressable
        role="button"
        aria-label={spokenSummary}
        aria-expanded={isExpanded}
        hitSlop={8}
        onPress={() => setIsExpanded(!isExpanded)}
        className="min-h-7 flex-row items-center gap-1 active:opacity-60"
      >
        <Text variant="supporting" className="shrink">
          {summary}
        </Text>
        <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={14} color="foreground-secondary" />
      </Pressable>
      {isExpanded && children}
    </>
  );
}
