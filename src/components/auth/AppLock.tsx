import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { IsCoveredContext } from '../../contexts/IsCoveredContext';
import { useAutoLock } from '../../hooks/auth/useAutoLock';
import { useIsAppLocked } from '../../hooks/auth/useIsAppLocked';
import LockNavigator from '../../navigation/LockNavigator';
import { useTheme } from '../../theme';

interface AppLockProps {
  children: ReactNode;
}

/** Mounts `children` at the first unlock. Later locks only hide them, so forms keep their state. */
export default function AppLock({ children }: AppLockProps): ReactElement {
  const { colors } = useTheme();
  const isLocked = useIsAppLocked();
  const isAway = useAutoLock();
  const [wasUnlocked, setWasUnlocked] = useState(!isLocked);
  if (!isLocked && !wasUnlocked) {
    setWasUnlocked(true);
  }

  return (
    <View style={[styles.fill, { backgroundColor: colors.page }]}>
      <View
        aria-hidden={isLocked}
        // A flattened view would be recreated natively when its opacity changes.
        collapsable={false}
        style={[styles.fill, (isLocked || isAway) && styles.hidden]}
      >
        <IsCoveredContext value={isLocked}>
          {wasUnlocked && children}
        </IsCoveredContext>
      </View>
      {isLocked && (
        <View style={StyleSheet.absoluteFill}>
          <LockNavigator />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  hidden: { opacity: 0, pointerEvents: 'none' },
});
