import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { joinSpokenParts } from '../text/join-parts';
import type { ColorToken } from '../theme/palette';
import { Icon, IconTile, type IconName } from './Icon';
import { Text } from './Text';

interface ListRowProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  iconColor?: ColorToken;
  titleColor?: ColorToken;
  /** Replaces the icon tile. */
  leading?: ReactNode;
  /** Static content that replaces the chevron. `null` removes the chevron. */
  trailing?: ReactNode;
  /** Buttons beside the row, which screen readers reach separately. */
  actions?: ReactNode;
  /** The default is the title and the subtitle. */
  accessibilityLabel?: string;
  onPress?(): void;
}

const ROW_CLASS_NAME = 'min-h-16 flex-1 flex-row items-center gap-3 py-2.5';

export function ListRow(props: ListRowProps) {
  const { title, subtitle, icon, iconColor, titleColor, leading, trailing, actions, onPress } = props;
  const label = props.accessibilityLabel ?? joinSpokenParts(title, subtitle);
  const hasChevron = onPress && trailing === undefined && !actions;
  const content = (
    <>
      {leading ?? (icon && <IconTile name={icon} color={iconColor} />)}
      <View className="flex-1">
        <Text variant="strong" color={titleColor}>
          {title}
        </Text>
        {subtitle ? <Text variant="supporting">{subtitle}</Text> : null}
      </View>
      {hasChevron ? <Icon name="chevron-forward" size={16} color="foreground-secondary" /> : trailing}
    </>
  );
  return (
    <View className="flex-row items-center gap-2">
      {onPress ? (
        <Pressable
          role="button"
          aria-label={label}
          onPress={() => onPress()}
          className={`${ROW_CLASS_NAME} active:opacity-60`}
        >
          {content}
        </Pressable>
      ) : (
        <View accessible role="group" aria-label={label} className={ROW_CLASS_NAME}>
          {content}
        </View>
      )}
      {actions}
    </View>
  );
}

export function Divider() {
  return <View className="h-px bg-outline-variant" />;
}

/** Puts a divider between its children. */
export function DividedList({ children }: { children: ReactNode }) {
  return (
    <View>
      {Children.toArray(children).map((child, index) => (
        <Fragment key={isValidElement(child) ? child.key : index}>
          {index > 0 && <Divider />}
          {child}
        </Fragment>
      ))}
    </View>
  );
}
