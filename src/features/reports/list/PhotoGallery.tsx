import { useState } from 'react';
import { Pressable, View } from 'react-native';

import { ReportPhoto } from '../ReportPhoto';
import type { ReportItem } from './report-items';

/** One photo in full, with thumbnails to choose another. */
export function PhotoGallery({ photos }: Pick<ReportItem, 'photos'>) {
  const [chosenIndex, setChosenIndex] = useState(0);
  const selectedIndex = Math.min(chosenIndex, photos.length - 1);
  const formatLabel = (index: number) => `Photo ${index + 1} of ${photos.length}`;
  if (photos.length === 0) return null;

  return (
    <View className="gap-2">
      <ReportPhoto
        source={photos[selectedIndex]?.full}
        label={formatLabel(selectedIndex)}
        contentFit="contain"
        className="aspect-[4/3] rounded-card"
      />
      {photos.length > 1 && (
        <View role="radiogroup" aria-label="Photos" className="flex-row gap-1">
          {photos.map(({ thumbnail }, index) => (
            <Pressable
              key={index}
              role="radio"
              aria-label={formatLabel(index)}
              aria-checked={index === selectedIndex}
              onPress={() => setChosenIndex(index)}
              className={`rounded-[18px] border-2 p-0.5 active:opacity-70 ${index === selectedIndex ? 'border-foreground' : 'border-transparent'}`}
            >
              <ReportPhoto source={thumbnail} className="h-14 w-14 rounded-tile" />
            </Pressable>
          ))}
        </View>
      )}
    </View>
  );
}
