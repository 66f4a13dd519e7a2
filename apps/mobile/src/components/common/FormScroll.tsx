import {
  createContext,
  useCallback,
  useContext,
  useEffect,
  useImperativeHandle,
  useRef,
  useState,
  type Ref,
} from 'react';
import { Keyboard, Platform, ScrollView, type ScrollViewProps, type View } from 'react-native';
import { space } from '../../theme';

const MARGIN = space.md;

/** Scrolls a field into view, and tells how tall a field can be and still fit. */
type Reveal = (field: View | null, onRoom: (height: number) => void) => void;
const RevealContext = createContext<Reveal | undefined>(undefined);

type FormScrollProps = ScrollViewProps & { ref?: Ref<ScrollView> };

/** A scroll view for fields. iOS keeps a focused field above the keyboard only if it has one line; this adds the others. */
export function FormScroll(props: FormScrollProps) {
  const Scroll = Platform.OS === 'ios' ? RevealingScroll : ScrollView;
  return <Scroll keyboardShouldPersistTaps="handled" {...props} />;
}

function RevealingScroll({ ref, onScroll, ...props }: FormScrollProps) {
  const scroll = useRef<ScrollView>(null);
  const offset = useRef(0);
  useImperativeHandle<ScrollView | null, ScrollView | null>(ref, () => scroll.current, []);

  const reveal = useCallback<Reveal>((field, onRoom) => {
    scroll.current?.getNativeScrollRef()?.measureInWindow((_x, top, _width, height) => {
      onRoom(height - 2 * MARGIN);
      field?.measureInWindow((_fieldX, fieldTop, _fieldWidth, fieldHeight) => {
        const hiddenBelow = fieldTop + fieldHeight + MARGIN - (top + height);
        const hiddenAbove = top + MARGIN - fieldTop;
        if (hiddenBelow > 0) scroll.current?.scrollTo({ y: offset.current + hiddenBelow });
        else if (hiddenAbove > 0) scroll.current?.scrollTo({ y: offset.current - hiddenAbove });
      });
    });
  }, []);

  return (
    <RevealContext value={reveal}>
      <ScrollView
        {...props}
        ref={scroll}
        onScroll={(event) => {
          offset.current = event.nativeEvent.contentOffset.y;
          onScroll?.(event);
        }}
      />
    </RevealContext>
  );
}

/**
 * Keeps a multiline field in view while it is typed in, also as it grows. Give its box `boxRef` and `onLayout`.
 * Past `maxHeight` the field must scroll its own text, which keeps the caret in view.
 */
export function useAboveKeyboard(typing: boolean) {
  const reveal = useContext(RevealContext);
  const boxRef = useRef<View>(null);
  const [room, setRoom] = useState<number>();

  const show = useCallback(() => {
    if (typing && Keyboard.isVisible()) reveal?.(boxRef.current, setRoom);
  }, [typing, reveal]);

  useEffect(() => {
    if (!typing || !reveal) return;
    show();
    const subscriptions = [
      Keyboard.addListener('keyboardDidShow', show),
      Keyboard.addListener('keyboardDidHide', () => setRoom(undefined)),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  }, [typing, reveal, show]);

  return { boxRef, onLayout: reveal && show, maxHeight: typing ? room : undefined };
}
