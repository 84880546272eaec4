import { useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';

import { StoredImage } from '@/components/ui/StoredImage';
import { createStyles } from '@/components/ui/theme';
import { RADIUS, SIZES } from '@/constants/theme';
import { moveCrop, resizeCrop, type CropInsets } from '@/lib/crop/cropInsets';

const HANDLE_RADIUS_PT = SIZES.touchTarget / 2;
const CORNERS = [
  ['top', 'left'],
  ['top', 'right'],
  ['bottom', 'left'],
  ['bottom', 'right'],
] as const;

interface CropFrameProps {
  imageHash: string;
  insets: CropInsets;
  onChange: (insets: CropInsets) => void;
}

export function CropFrame({ imageHash, insets, onChange }: CropFrameProps): ReactNode {
  const styles = useStyles();
  const [area, setArea] = useState({ width: 0, height: 0 });
  const [aspectRatio, setAspectRatio] = useState(1);
  const width = Math.max(
    0,
    Math.min(area.width - SIZES.touchTarget, (area.height - SIZES.touchTarget) * aspectRatio),
  );
  const height = width / aspectRatio;
  const offsets = {
    top: (height * insets.top) / 100,
    bottom: (height * insets.bottom) / 100,
    left: (width * insets.left) / 100,
    right: (width * insets.right) / 100,
  };
  const dragProps = { insets, imageWidth: width, imageHeight: height };
  const maskWidths = {
    borderTopWidth: offsets.top,
    borderBottomWidth: offsets.bottom,
    borderLeftWidth: offsets.left,
    borderRightWidth: offsets.right,
  };

  return (
    <View aria-hidden style={styles.area} onLayout={(event) => setArea(event.nativeEvent.layout)}>
      <View>
        <View style={[styles.image, { width, height }]}>
          <StoredImage
            imageHash={imageHash}
            fit="contain"
            onLoad={(size) => setAspectRatio(size.width / size.height)}
            style={StyleSheet.absoluteFill}
          />
          <View style={[StyleSheet.absoluteFill, styles.mask, maskWidths]} />
          <DragArea
            {...dragProps}
            style={[styles.frame, offsets]}
            onDrag={(start, dx, dy) => onChange(moveCrop(start, dx, dy))}
          />
        </View>
        {CORNERS.map((edges) => {
          const position: ViewStyle = Object.fromEntries(
            edges.map((edge) => [edge, offsets[edge]]),
          );
          return (
            <DragArea
              key={edges.join()}
              {...dragProps}
              testID={`crop-handle-${edges.join('-')}`}
              style={[styles.handle, position]}
              onDrag={(start, dx, dy) => onChange(resizeCrop(start, edges, dx, dy))}
            >
              <View style={styles.handleDot} />
            </DragArea>
          );
        })}
      </View>
    </View>
  );
}

interface DragAreaProps extends ViewProps {
  insets: CropInsets;
  imageWidth: number;
  imageHeight: number;
  /** Receives the insets at the start of the drag, and its distance in percent of the image. */
  onDrag: (startInsets: CropInsets, dx: number, dy: number) => void;
}

function DragArea({ insets, imageWidth, imageHeight, onDrag, ...props }: DragAreaProps): ReactNode {
  const startRef = useRef({ insets, pageX: 0, pageY: 0 });
  return (
    <View
      onStartShouldSetResponder={() => true}
      onResponderTerminationRequest={() => false}
      onResponderGrant={({ nativeEvent: { pageX, pageY } }) => {
        startRef.current = { insets, pageX, pageY };
      }}
      onResponderMove={({ nativeEvent: { pageX, pageY } }) => {
        const start = startRef.current;
        onDrag(
          start.insets,
          (100 * (pageX - start.pageX)) / imageWidth,
          (100 * (pageY - start.pageY)) / imageHeight,
        );
      }}
      {...props}
    />
  );
}

const useStyles = createStyles((colors) => ({
  area: {
    alignItems: 'center',
    backgroundColor: colors.fill,
    borderRadius: RADIUS.card,
    flex: 1,
    justifyContent: 'center',
    touchAction: 'none',
    userSelect: 'none',
  },
  image: { margin: HANDLE_RADIUS_PT },
  mask: { borderColor: colors.scrim },
  frame: { borderColor: colors.primary, borderWidth: SIZES.thickBorder, position: 'absolute' },
  handle: {
    alignItems: 'center',
    height: SIZES.touchTarget,
    justifyContent: 'center',
    position: 'absolute',
    width: SIZES.touchTarget,
  },
  handleDot: {
    backgroundColor: colors.primary,
    borderColor: colors.imageBackground,
    borderRadius: RADIUS.pill,
    borderWidth: SIZES.thickBorder,
    height: SIZES.iconLarge,
    width: SIZES.iconLarge,
  },
}));
