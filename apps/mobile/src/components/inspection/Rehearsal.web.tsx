import { SAMPLE_TRUCK, sectionSchema, sheetContentSchema, STAFF, truckFacts } from '@loadgate/shared';
import { startTransition, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { device, useSession } from '../../stores';
import { useOverlays } from '../common/overlays';
import { Drawer } from '../sheets/SheetDrawer';
import { SheetView } from '../sheets/SheetView';
import { ControlPoints } from './ControlPoints';
import { useScratchMedia } from './useScratchMedia';

const AFTER_HOME_MS = 300;
const ignore = () => undefined;

/**
 * A browser compiles code as it first runs, which triples the first opening of Step 2 and of a sheet. So both are
 * rendered once, giving way to any tap, and taken out again before anything is painted.
 */
export function Rehearsal() {
  const [stage, setStage] = useState<'due' | 'playing' | 'over'>('due');
  const inspects = useSession(({ user }) => !!user && STAFF.includes(user.role));
  // Someone may be typing in an open modal.
  const inModal = useOverlays(({ hosts }) => hosts.length > 1);
  const mayPlay = inspects && !inModal && stage !== 'over';
  useEffect(() => {
    if (!mayPlay) return;
    const timer = setTimeout(() => startTransition(() => setStage('playing')), AFTER_HOME_MS);
    return () => {
      clearTimeout(timer);
      setStage((now) => (now === 'over' ? now : 'due'));
    };
  }, [mayPlay]);
  return (
    stage === 'playing' && (
      <View ref={() => setStage('over')} style={styles.hidden}>
        <Samples />
      </View>
    )
  );
}

function Samples() {
  const text = { en: '-' };
  const section = sectionSchema.parse({
    id: 'a',
    title: text,
    points: [{ id: 'b', label: text, type: 'okNokNa', critical: true }],
  });
  const sheet = sheetContentSchema.parse({
    title: { ...text, fr: '-' },
    body: { en: '# a\n\nb **c**\n\n- d' },
    refuseWhen: [text],
    regulation: '-',
  });
  return (
    <>
      <ControlPoints
        template={{ sections: [section] }}
        facts={truckFacts(SAMPLE_TRUCK)}
        evaluatedOn={device().today()}
        defaultAnswers={[]}
        media={useScratchMedia()}
      />
      <Drawer onClose={ignore}>
        <SheetView sheet={sheet} />
      </Drawer>
    </>
  );
}

const styles = StyleSheet.create({ hidden: { display: 'none' } });
