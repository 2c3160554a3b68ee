import {type ReactElement, useMemo} from 'react';
import {StyleSheet} from 'react-native';
import Video from 'react-native-video';

import type {PlayerProps} from './playerProps';

export function Player({
  url,
  label,
  onReady,
  onError,
}: PlayerProps): ReactElement {
  // Android goes by the address's ending unless it is told the type.
  const source = useMemo(() => ({uri: url, type: 'm3u8'}), [url]);
  return (
    <Video
      source={source}
      accessibilityLabel={label}
      controls
      allowsExternalPlayback
      muted
      repeat
      resizeMode="contain"
      onLoad={onReady}
      onError={onError}
      style={StyleSheet.absoluteFill}
    />
  );
}
