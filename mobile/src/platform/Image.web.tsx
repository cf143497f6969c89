interface Props {
  source: { uri: string };
  accessibilityLabel: string;
  contentFit?: 'cover' | 'contain';
  draggable?: boolean;
  onLoad?: (event: { source: { width: number; height: number } }) => void;
  onError?: () => void;
}

const FILL = { position: 'absolute', inset: 0, width: '100%', height: '100%' } as const;

/** Fills its parent, as each of the app's pictures does. */
export function Image(props: Props) {
  const { source, accessibilityLabel, contentFit = 'cover', draggable, onLoad, onError } = props;
  return (
    <img
      src={source.uri}
      alt={accessibilityLabel}
      draggable={draggable}
      style={{ ...FILL, objectFit: contentFit }}
      onLoad={({ currentTarget: { naturalWidth: width, naturalHeight: height } }) =>
        onLoad?.({ source: { width, height } })
      }
      onError={onError}
    />
  );
}
