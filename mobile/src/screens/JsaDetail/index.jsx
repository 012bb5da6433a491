import { formatCount, joinDetails } from '@midrail/rules';
import { useState } from 'react';
import { StopNotices } from '../../components/alerts/StopNotices.jsx';
import {
  AppText,
  Badge,
  Button,
  ChipRow,
  ErrorNotice,
  ListScreen,
  Row,
  ScreenHeader,
  SelectChip,
} from '../../components/common/index.js';
import { useStartCheck } from '../../components/draft/useStartCheck.jsx';
import { JsaStep } from '../../components/jsa/JsaSteps.jsx';
import { ASSET_ICONS } from '../../constants/statusIcons.js';
import { useServices } from '../../context/ServicesContext.js';
import { useQuery } from '../../hooks/useQuery.js';
import { JSA_UNAVAILABLE_MESSAGE } from '../../services/checks/drafts.js';

// The header shows two lines, so a longer title is repeated in full below it.
const MAX_HEADER_TITLE_LENGTH = 28;

const UNAVAILABLE = {
  icon: 'file-minus',
  title: JSA_UNAVAILABLE_MESSAGE,
  message: 'Go back and choose another.',
};

function buildAssetOptions(assets) {
  return [
    { value: null, label: 'No asset chosen' },
    ...assets.map((asset) => ({ value: asset.id, label: asset.name, icon: ASSET_ICONS[asset.type] })),
  ];
}

export function JsaDetailScreen({ route }) {
  const { jsaId } = route.params;
  const { catalogue } = useServices();
  const query = useQuery(catalogue.getJsaDetail, jsaId);
  const start = useStartCheck();
  const [assetId, setAssetId] = useState(route.params.assetId ?? null);
  const { jsa, site, assets } = query.data ?? {};

  const listHeader = jsa && (
    <>
      {jsa.title.length > MAX_HEADER_TITLE_LENGTH && (
        <AppText size={16} weight="medium">
          {jsa.title}
        </AppText>
      )}
      <Row isWrapping>
        <Badge label={`Version ${jsa.version}`} />
        <Badge label={formatCount(jsa.steps.length, 'step')} />
        <Badge label={formatCount(jsa.questions.length, 'question')} />
      </Row>
      {assets.length > 0 && (
        <ChipRow>
          <SelectChip
            label="Asset"
            options={buildAssetOptions(assets)}
            value={assetId}
            onChange={setAssetId}
          />
        </ChipRow>
      )}
      <StopNotices jsaIds={[jsaId]} assetId={assetId} />
    </>
  );
  const footer = jsa && (
    <>
      <ErrorNotice message={start.errorMessage} />
      <Button label="Start verification" onPress={() => start.run({ jsaId, assetId })} />
    </>
  );

  return (
    <>
      <ListScreen
        header={
          <ScreenHeader title={jsa?.title ?? 'JSA'} subtitle={joinDetails(jsa?.activity, site?.name)} />
        }
        footer={footer}
        listHeader={listHeader}
        query={query}
        items={jsa?.steps ?? []}
        renderItem={(step) => <JsaStep step={step} />}
        emptyState={UNAVAILABLE}
      />
      {start.dialog}
    </>
  );
}
