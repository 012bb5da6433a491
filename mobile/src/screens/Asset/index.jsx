import { ASSET_TYPE_LABELS, formatCount, formatPin, joinDetails, listControls } from '@midrail/rules';
import { StyleSheet, View } from 'react-native';
import { StopNotices } from '../../components/alerts/StopNotices.jsx';
import { Badge, ListRow, ListScreen, Row, ScreenHeader } from '../../components/common/index.js';
import { ControlLine } from '../../components/jsa/JsaSteps.jsx';
import { ASSET_ICONS } from '../../constants/statusIcons.js';
import { COLORS } from '../../constants/theme.js';
import { useServices } from '../../context/ServicesContext.js';
import { useAccount } from '../../hooks/useAccount.js';
import { useQuery } from '../../hooks/useQuery.js';

const NO_JSAS = {
  icon: 'file-text',
  title: 'No JSA is linked to this asset',
  message: 'Use Find, or ask your supervisor.',
};
const REMOVED = {
  icon: 'archive',
  title: 'This asset is no longer available',
  message: 'Go back and scan another.',
};

/** Lists each JSA followed by its controls, so that a JSA with many controls is still virtualised. */
function buildItems(jsas) {
  return jsas.flatMap((jsa) => [
    { id: jsa.id, jsa },
    ...listControls(jsa).map(({ control }) => ({ id: `${jsa.id}:${control.id}`, control })),
  ]);
}

export function AssetScreen({ route, navigation }) {
  const { assetId } = route.params;
  const { sites } = useAccount();
  const query = useQuery(useServices().assets.getAssetDetail, assetId);
  const { asset, jsas = [] } = query.data ?? {};

  const renderItem = ({ jsa, control }) =>
    jsa ? (
      <ListRow
        icon="file-text"
        title={jsa.title}
        detail={joinDetails(jsa.activity, formatCount(jsa.questions.length, 'question'))}
        onPress={() => navigation.navigate('JsaDetail', { jsaId: jsa.id, assetId })}
      />
    ) : (
      <View style={styles.control}>
        <ControlLine control={control} />
      </View>
    );

  const listHeader = asset && (
    <>
      <Row isWrapping>
        <Badge label={ASSET_TYPE_LABELS[asset.type]} icon={ASSET_ICONS[asset.type]} />
        <Badge label={`PIN ${formatPin(asset.pin)}`} />
        <Badge label={formatCount(jsas.length, 'JSA')} />
      </Row>
      <StopNotices jsaIds={jsas.map((jsa) => jsa.id)} assetId={assetId} />
    </>
  );

  return (
    <ListScreen
      header={
        <ScreenHeader
          title={asset?.name ?? 'Asset'}
          subtitle={sites.find(({ id }) => id === asset?.siteId)?.name}
        />
      }
      listHeader={listHeader}
      query={query}
      items={buildItems(jsas)}
      renderItem={renderItem}
      emptyState={asset ? NO_JSAS : REMOVED}
    />
  );
}

const styles = StyleSheet.create({
  // The negative margin spans the list's gap, which joins the rule into one line.
  control: {
    marginLeft: 14,
    marginVertical: -6,
    paddingVertical: 5,
    paddingLeft: 14,
    borderLeftWidth: 2,
    borderLeftColor: COLORS.line,
  },
});
