import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { AppText, Card, Column, IconTile, ListRow, Row } from '../../components/common/index.js';
import { useIsNarrow } from '../../context/TextScaleContext.jsx';
import { useAccount } from '../../hooks/useAccount.js';

const MIN_WIDTH_FOR_TILES = 300;

export function ActionTiles({ hasSchedules }) {
  const navigation = useNavigation();
  const { role } = useAccount().user;
  const isNarrow = useIsNarrow(MIN_WIDTH_FOR_TILES);
  const actions = [
    { screenName: 'History', title: 'History', detail: 'Your checks and stops', icon: 'clock' },
    (hasSchedules || role === 'controlOwner') && {
      screenName: 'Schedule',
      title: 'My Schedule',
      icon: 'calendar',
    },
    role === 'supervisor' && { screenName: 'TeamReview', title: 'Team Review', icon: 'users' },
  ].filter(Boolean);

  if (isNarrow || actions.length === 1) {
    return (
      <Column>
        {actions.map(({ screenName, ...rowProps }) => (
          <ListRow key={screenName} {...rowProps} onPress={() => navigation.navigate(screenName)} />
        ))}
      </Column>
    );
  }
  return (
    <Row gap={12} style={styles.row}>
      {actions.map(({ screenName, title, icon }) => (
        <Card key={screenName} style={styles.tile} onPress={() => navigation.navigate(screenName)}>
          <IconTile icon={icon} />
          <AppText size={13} weight="semiBold" isCentered>
            {title}
          </AppText>
        </Card>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'stretch' },
  tile: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'flex-start',
    gap: 6,
    paddingHorizontal: 4,
    paddingVertical: 12,
  },
});
