import { Pressable, View } from 'react-native';

import { DOMAIN_RULES } from '@/shared/api/generated/domain-rules';
import type { PhotoSource } from '@/shared/platform/platform';
import { usePlatform } from '@/shared/platform/PlatformProvider';
import { Banner, Field, Icon, Text, type IconName } from '@/shared/ui';

import type { DraftPhoto } from '../queue/report-queue';
import { ReportPhoto } from '../ReportPhoto';
import { usePhotoPicker } from './usePhotoPicker';

const { minPhotoCount, maxPhotoCount } = DOMAIN_RULES.report;

const SOURCE_STYLES: Record<PhotoSource, { label: string; spokenLabel: string; icon: IconName }> = {
  camera: { label: 'Camera', spokenLabel: 'Camera, take a photo', icon: 'camera-outline' },
  library: { label: 'Library', spokenLabel: 'Library, choose photos', icon: 'images-outline' },
};

function SourceButton({ source, isDisabled, onPress }: { source: PhotoSource; isDisabled: boolean; onPress(): void }) {
  const { label, spokenLabel, icon } = SOURCE_STYLES[source];
  return (
    <Pressable
      role="button"
      aria-label={spokenLabel}
      disabled={isDisabled}
      onPress={onPress}
      className={`min-h-26 flex-1 items-center justify-center gap-1 rounded-field border border-dashed border-outline active:opacity-60 ${isDisabled ? 'opacity-40' : ''}`}
    >
      <Icon name={icon} size={24} color="foreground-secondary" />
      <Text variant="supporting" maxFontSizeMultiplier={1.3}>
        {label}
      </Text>
    </Pressable>
  );
}

function PhotoTile({ photo, number, onRemove }: { photo: DraftPhoto; number: number; onRemove(): void }) {
  return (
    <View className="flex-1">
      <ReportPhoto source={{ uri: photo.uri }} label={`Photo ${number}`} className="h-26 rounded-field" />
      <Pressable
        role="button"
        aria-label={`Remove photo ${number}`}
        onPress={onRemove}
        className="absolute right-0 top-0 h-11 w-11 items-center justify-center active:opacity-60"
      >
        <View className="h-7 w-7 items-center justify-center rounded-full bg-surface">
          <Icon name="close" size={16} />
        </View>
      </Pressable>
    </View>
  );
}

interface PhotoFieldProps {
  photos: DraftPhoto[];
  error?: string;
  onChange(photos: DraftPhoto[]): void;
}

export function PhotoField({ photos, error, onChange }: PhotoFieldProps) {
  const { openSettings } = usePlatform();
  const { allowedSources, pickPhotos, isPicking, hasFailed } = usePhotoPicker((newPhotos) =>
    onChange([...photos, ...newPhotos]),
  );
  const maxCount = maxPhotoCount - photos.length;
  const offeredSources = maxCount > 0 ? (allowedSources ?? []) : [];

  return (
    <Field
      label="Photos"
      note={`${minPhotoCount} to ${maxPhotoCount}`}
      hint="Please keep people and number plates out of the picture."
      error={hasFailed ? "We couldn't use that photo. Please try another." : error}
    >
      {photos.length + offeredSources.length > 0 && (
        <View className="flex-row gap-2.5">
          {photos.map((photo, index) => (
            <PhotoTile
              key={index}
              photo={photo}
              number={index + 1}
              onRemove={() => onChange(photos.filter((other) => other !== photo))}
            />
          ))}
          {offeredSources.map((source) => (
            <SourceButton
              key={source}
              source={source}
              isDisabled={isPicking}
              onPress={() => pickPhotos({ source, maxCount })}
            />
          ))}
        </View>
      )}
      {allowedSources?.length === 0 && (
        <Banner
          icon="camera-outline"
          message="Allow the camera or your photos to add one."
          action={{ label: 'Open settings', onPress: openSettings }}
        />
      )}
    </Field>
  );
}
