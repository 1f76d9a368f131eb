import { useRef, type ReactElement } from 'react';
import { View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import type { Point } from '../../../domain/quadrilateral';
import { createStyleHook } from '../../../shared/theme/theme';
import { radii, sizes } from '../../../shared/theme/tokens';

export const HANDLE_RADIUS = sizes.primaryAction / 2;

const ACCESSIBILITY_STEP = 8;

const MOVE_ACTIONS = [
  { name: 'moveLeft', label: 'Move left', x: -1, y: 0 },
  { name: 'moveRight', label: 'Move right', x: 1, y: 0 },
  { name: 'moveUp', label: 'Move up', x: 0, y: -1 },
  { name: 'moveDown', label: 'Move down', x: 0, y: 1 },
];

const ACCESSIBILITY_ACTIONS = MOVE_ACTIONS.map(({ name, label }) => ({
  name,
  label,
}));

interface CornerHandleProps {
  label: string;
  /** What a screen reader says about the position. */
  valueText: string;
  /** In the parent's coordinates, as is the argument of `onMove`. */
  position: Point;
  isDragged: boolean;
  onMove: (position: Point) => void;
  onDragChange: (isDragged: boolean) => void;
}

export function CornerHandle({
  label,
  valueText,
  position,
  isDragged,
  onMove,
  onDragChange,
}: CornerHandleProps): ReactElement {
  const styles = useStyles();
  const startPositionRef = useRef(position);
  const pan = usePanGesture({
    testID: label,
    runOnJS: true,
    minDistance: 0,
    onBegin: () => {
      startPositionRef.current = position;
      onDragChange(true);
    },
    onUpdate: ({ translationX, translationY }) => {
      const { x, y } = startPositionRef.current;
      onMove({ x: x + translationX, y: y + translationY });
    },
    onFinalize: () => onDragChange(false),
  });

  function performAction(actionName: string): void {
    const action = MOVE_ACTIONS.find(({ name }) => name === actionName);
    if (action) {
      onMove({
        x: position.x + action.x * ACCESSIBILITY_STEP,
        y: position.y + action.y * ACCESSIBILITY_STEP,
      });
    }
  }

  return (
    <GestureDetector gesture={pan}>
      <View
        accessible
        role="button"
        aria-label={label}
        aria-valuetext={valueText}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={({ nativeEvent }) =>
          performAction(nativeEvent.actionName)
        }
        style={[
          styles.target,
          { left: position.x - HANDLE_RADIUS, top: position.y - HANDLE_RADIUS },
        ]}
      >
        <View style={[styles.ring, isDragged && styles.draggedRing]}>
          <View style={styles.fill} />
        </View>
      </View>
    </GestureDetector>
  );
}

const useStyles = createStyleHook(colors => ({
  target: {
    position: 'absolute',
    width: 2 * HANDLE_RADIUS,
    height: 2 * HANDLE_RADIUS,
    alignItems: 'center',
    justifyContent: 'center',
  },
  ring: {
    width: 30,
    height: 30,
    overflow: 'hidden',
    borderWidth: 3,
    borderColor: colors.accent,
    borderRadius: radii.round,
  },
  draggedRing: { width: sizes.touchTarget, height: sizes.touchTarget },
  fill: { flex: 1, opacity: 0.35, backgroundColor: colors.accent },
}));
