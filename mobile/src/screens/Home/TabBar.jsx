import { StyleSheet, View } from 'react-native';
import { AppText, Icon, Touchable } from '../../components/common/index.js';
import { CHROME_MAX_TEXT_SCALE, COLORS } from '../../constants/theme.js';
import { TextScaleLimit } from '../../context/TextScaleContext.jsx';

const TAB_ICONS = { Due: 'calendar', Drafts: 'edit-3', Recent: 'check-circle' };

export function TabBar({ state, navigation, insets }) {
  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      <TextScaleLimit maxScale={CHROME_MAX_TEXT_SCALE}>
        {state.routes.map(({ key, name }, index) => {
          const isSelected = index === state.index;
          const color = isSelected ? COLORS.primary : COLORS.placeholder;
          return (
            <Touchable
              key={key}
              role="tab"
              aria-selected={isSelected}
              style={styles.tab}
              onPress={() => navigation.navigate(name)}
            >
              <Icon name={TAB_ICONS[name]} size={24} color={color} />
              <AppText size={12} weight={isSelected ? 'bold' : 'medium'} color={color}>
                {name}
              </AppText>
            </Touchable>
          );
        })}
      </TextScaleLimit>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', borderTopWidth: 1, borderTopColor: COLORS.line, backgroundColor: COLORS.page },
  tab: { flex: 1, alignItems: 'center', gap: 2, paddingVertical: 10 },
});
