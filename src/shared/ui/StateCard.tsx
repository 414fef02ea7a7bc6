import { View } from 'react-native';

import { getErrorMessage } from '../api/api-error';
import { Button, type ButtonProps } from './Button';
import { Card } from './Card';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

export interface StateCardProps {
  icon: IconName;
  title: string;
  message?: string;
  /** The next step. */
  action?: ButtonProps;
  secondaryAction?: ButtonProps;
  /** Omits the card, for use inside a sheet or another card. */
  isPlain?: boolean;
}

/** An empty, failed, offline, permission or signed-out state: what happened, and what to do next. */
export function StateCard({ icon, title, message, action, secondaryAction, isPlain }: StateCardProps) {
  useAnnouncement(title);
  const content = (
    <View className="items-center gap-1 px-1 py-2">
      <View className="mb-1.5 h-14 w-14 items-center justify-center rounded-full bg-surface-variant">
        <Icon name={icon} size={26} color="accent" />
      </View>
      <Text variant="title" role="heading" aria-level={2} className="text-center">
        {title}
      </Text>
      {message ? (
        <Text color="foreground-secondary" className="text-center">
          {message}
        </Text>
      ) : null}
      {action && <Button {...action} className="mt-3 min-w-40 max-w-full" />}
      {secondaryAction && <Button variant="quiet" {...secondaryAction} className="max-w-full" />}
    </View>
  );
  return isPlain ? content : <Card>{content}</Card>;
}

export function OfflineState(props: Partial<StateCardProps>) {
  return (
    <StateCard
      {...props}
      icon="cloud-offline-outline"
      title="You're offline"
      message={props.message ?? 'This will load as soon as you have a signal.'}
    />
  );
}

export function FailedState({
  error,
  onRetry,
  ...props
}: Partial<StateCardProps> & { error: unknown; onRetry(): void }) {
  return (
    <StateCard
      icon="alert-circle-outline"
      action={{ label: 'Try again', onPress: onRetry }}
      {...props}
      title={props.title ?? "That didn't load"}
      message={props.message ?? getErrorMessage(error)}
    />
  );
}
