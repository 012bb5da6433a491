import { formatCount, isBlank, joinDetails } from '@midrail/rules';
import { useNavigation } from '@react-navigation/native';
import { memo, useDeferredValue, useMemo, useState } from 'react';
import {
  Badge,
  ChipGroup,
  ListRow,
  ListScreen,
  ScreenHeader,
  SearchField,
} from '../../components/common/index.js';
import { useServices } from '../../context/ServicesContext.js';
import { useAccount } from '../../hooks/useAccount.js';
import { useQuery } from '../../hooks/useQuery.js';
import { searchCorpus } from '../../services/search.js';
import { buildSiteOptions } from '../../utils/filterOptions.js';

const NO_MATCH = { icon: 'search', title: 'No JSA found', message: 'Try another word, or scan the asset.' };
const NO_JSAS = {
  icon: 'file-text',
  title: 'No JSAs here yet',
  message: 'Pull down to sync, or ask your administrator to publish one.',
};

const JsaRow = memo(function JsaRow({ listing, siteName, assetName }) {
  const navigation = useNavigation();
  return (
    <ListRow
      icon="file-text"
      title={listing.title}
      detail={joinDetails(listing.activity, siteName)}
      onPress={() => navigation.navigate('JsaDetail', { jsaId: listing.id })}
    >
      {assetName && <Badge label={assetName} icon="tag" />}
    </ListRow>
  );
});

export function FindScreen() {
  const { search } = useServices();
  const { sites } = useAccount();
  const query = useQuery(search.loadCorpus);
  const [typedText, setTypedText] = useState('');
  const [siteId, setSiteId] = useState(null);
  // The keystroke paints first, and the list follows.
  const text = useDeferredValue(typedText);
  const hits = useMemo(
    () => (query.data ? searchCorpus(query.data, { text, siteId }) : []),
    [query.data, text, siteId],
  );

  const renderHit = ({ listing, getMatchedAssetName }) => (
    <JsaRow
      listing={listing}
      siteName={sites.find((site) => site.id === listing.siteId)?.name}
      assetName={getMatchedAssetName()}
    />
  );

  return (
    <ListScreen
      header={
        <>
          <ScreenHeader
            title="Find"
            subtitle={query.data ? formatCount(hits.length, 'JSA') : 'JSAs for your sites'}
          />
          <SearchField
            label="Search JSAs"
            placeholder="JSA, activity or asset"
            value={typedText}
            onChangeText={setTypedText}
          />
        </>
      }
      listHeader={
        sites.length > 1 && (
          <ChipGroup label="Site" options={buildSiteOptions(sites)} value={siteId} onChange={setSiteId} />
        )
      }
      query={query}
      items={hits}
      renderItem={renderHit}
      emptyState={isBlank(text) ? NO_JSAS : NO_MATCH}
    />
  );
}
