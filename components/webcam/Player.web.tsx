import type Hls from 'hls.js';
import {type ReactElement, useEffect, useEffectEvent, useRef} from 'react';

import type {PlayerProps} from './playerProps';

const FILL = {position: 'absolute', width: '100%', height: '100%'} as const;

export function Player({
  url,
  label,
  onReady,
  onError,
}: PlayerProps): ReactElement {
  const videoRef = useRef<HTMLVideoElement>(null);
  const fail = useEffectEvent(onError);

  useEffect(() => {
    let isStopped = false;
    let hls: Hls | undefined;
    async function play(video: HTMLVideoElement): Promise<void> {
      const {default: HlsPlayer} = await import('hls.js');
      if (isStopped) {
        return;
      }
      hls = new HlsPlayer({enableWorker: false});
      hls.on(HlsPlayer.Events.ERROR, (_event, {fatal}) => fatal && fail());
      hls.loadSource(url);
      hls.attachMedia(video);
    }
    if (videoRef.current) {
      play(videoRef.current).catch(() => fail());
    }
    return () => {
      isStopped = true;
      hls?.destroy();
    };
  }, [url]);

  return (
    <video
      ref={videoRef}
      aria-label={label}
      controls
      autoPlay
      playsInline
      muted
      loop
      onLoadedData={onReady}
      onError={onError}
      style={FILL}
    />
  );
}
