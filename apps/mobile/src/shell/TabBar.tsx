import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon, Text, Touchable } from '../components';
import { useTranslation } from '../i18n';
import { makeStyles, useTheme } from '../theme';
import type { TabName } from '../navigation/routes';
import { TAB_ICONS } from './tabIcons';

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const { t } = useTranslation();
  const { gradients } = useTheme();
  const styles = useStyles();
  return (
    <LinearGradient
      colors={gradients.chrome}
      style={[styles.bar, { paddingBottom: insets.bottom }]}
    >
      <View role="tablist" style={styles.tabs}>
        {state.routes.map(({ key, name }, index) => {
          // The header leads to Messages, which leaves five tabs for the bar.
          if (name === 'Messages') return null;
          const selected = index === state.index;
          const color = selected ? 'ink' : 'idleTab';
          const label = t(`common.tabs.${name as TabName}`);
          return (
            <Touchable
              key={key}
              role="tab"
              aria-label={label}
              aria-selected={selected}
              style={styles.tab}
              onPress={() => {
                navigation.emit({ type: 'tabPress', target: key, canPreventDefault: true });
                navigation.navigate(name);
              }}
            >
              <Icon name={TAB_ICONS[name as TabName]} color={color} />
              <Text variant="caption" color={color} numberOfLines={1} maxFontSizeMultiplier={1.2}>
                {label}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </LinearGradient>
  );
}

const useStyles = makeStyles(({ colors, size, space }) => ({
  bar: { borderTopWidth: size.hairline, borderTopColor: colors.hairline },
  tabs: { flexDirection: 'row', width: '100%', maxWidth: size.column, alignSelf: 'center' },
  tab: {
    flex: 1,
    minHeight: size.glove,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
  },
}));
