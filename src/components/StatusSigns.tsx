import { counted, fixtureName } from '@elevenfold/core';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { useApp } from '../context/AppContext';
import { useSession } from '../context/SessionContext';
import { useTheme } from '../context/ThemeContext';
import { useClock } from '../hooks/useClock';
import { isNearStart } from '../hooks/useKeepFresh';
import { countPending } from '../store/shelf';
import { SPACE } from '../theme/metrics';
import { IconButton } from './Button';
import { Icon, type IconName } from './Icon';
import { Row } from './Layout';
import { Txt } from './Txt';

export function UnsyncedSign() {
  const pending = useStore(useSession().workspace.library.state, ({ spines }) => countPending(spines));
  return (
    pending > 0 && (
      <Row accessible role="img" aria-label={`${counted(pending, 'change')} not synced yet`} style={styles.sign}>
        <Icon name="cloud-upload-outline" colour="onHeaderMuted" />
      </Row>
    )
  );
}

const Banner = ({
  icon,
  title,
  text,
  onClose,
}: {
  icon: IconName;
  title: string;
  text: string;
  onClose?: () => void;
}) => (
  <Row role="alert" style={[styles.banner, { backgroundColor: useTheme().colours.notice }]}>
    <Icon name={icon} colour="onNotice" size={18} />
    <Txt kind="detail" colour="onNotice" fill>
      <Txt kind="label" colour="onNotice">
        {title}
      </Txt>{' '}
      · {text}
    </Txt>
    {onClose && <IconButton icon="close" label="Dismiss" colour="onNotice" onPress={onClose} />}
  </Row>
);

/** Strips under the header for what is wrong with the connection, the sync or the device's storage. */
export function Banners() {
  const { status, fixtures } = useApp();
  const { library, sync } = useSession().workspace;
  const { offline, saveFailed, damaged } = useStore(status);
  const failing = useStore(sync.state, ({ error }) => error !== null);
  const spines = useStore(library.state, (state) => state.spines);
  const unsynced = countPending(spines) > 0;
  const atRisk = useClock((now) => {
    const match = Object.values(fixtures.state.getState().matches).find(
      (each) => spines[each.id]?.pending && isNearStart(each, now),
    );
    return match ? `Your teams for ${fixtureName(match)} must sync before the lock to be ranked.` : null;
  });

  return (
    <>
      {offline && <Banner icon="cloud-offline-outline" title="Offline" text={atRisk ?? 'Your work will sync later.'} />}
      {!offline && failing && unsynced && (
        <Banner icon="sync-outline" title="Not synced yet" text={`We keep trying. ${atRisk ?? ''}`} />
      )}
      {saveFailed && (
        <Banner
          icon="warning-outline"
          title="Not saved on this phone"
          text={`Its storage may be full. ${unsynced ? 'Keep the app open until your changes have synced.' : 'Your changes are safe on our server.'}`}
        />
      )}
      {damaged && (
        <Banner
          icon="bandage-outline"
          title="Some saved data was damaged"
          text="What had synced comes back by itself. Check any changes that had not."
          onClose={() => status.setState({ damaged: false })}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  sign: { paddingHorizontal: SPACE.sm },
  banner: { paddingHorizontal: SPACE.lg, paddingVertical: 6 },
});
