import { formatCount, isBlank, joinDetails } from '@midrail/rules';
import { useNavigation } from '@react-navigation/native';
import { memo, useDeferredValue, useMemo, useState } from 'react';
import {
  Badge,
  ChipRow,
  ListRow,
  ListScreen,
  ScreenHeader,
  SearchField,
  SelectChip,
} from '../../components/common/index.js';
import { useServices } from '../../context/ServicesContext.js';
import { useAccount } from '../../hooks/useAccount.js';
import { useQuery } from '../../hooks/useQuery.js';
import { findMatchedAssetName, searchCorpus } from '../../services/search.js';
import { buildSiteOptions } from '../../utils/filterOptions.js';

const NO_MATCH = { icon: 'search', title: 'No JSA found', message: 'Try another word, or scan the asset.' };
const NO_JSAS = {
  icon: 'file-text',
  title: 'No JSAs here yet',
  message: 'Pull down to sync, or ask your administrator to publish one.',
};

const JsaRow = memo(function JsaRow({ jsaId, title, detail, assetName }) {
  const navigation = useNavigation();
  return (
    <ListRow
      icon="file-text"
      title={title}
      detail={detail}
      onPress={() => navigation.navigate('JsaDetail', { jsaId })}
    >
      {assetName && <Badge label={assetName} icon="tag" />}
    </ListRow>
  );
});

/** Returns a query for the JSAs that match `text`, or for all of them when it is blank. */
function useJsaSearch(text) {
  const { search } = useServices();
  const listQuery = useQuery(search.listJsas);
  const corpusQuery = useQuery(search.loadCorpus);
  const corpus = corpusQuery.data;
  const hits = useMemo(() => corpus && searchCorpus(corpus, text), [corpus, text]);
  return isBlank(text) ? listQuery : { ...corpusQuery, data: hits };
}

export function FindScreen() {
  const { sites } = useAccount();
  const [typedText, setTypedText] = useState('');
  const [siteId, setSiteId] = useState(null);
  // The keystroke paints first, and the list follows.
  const text = useDeferredValue(typedText);
  const query = useJsaSearch(text);
  const hits = query.data?.filter((jsa) => !siteId || jsa.siteId === siteId) ?? [];

  const renderHit = (jsa) => (
    <JsaRow
      jsaId={jsa.id}
      title={jsa.title}
      detail={joinDetails(jsa.activity, sites.find((site) => site.id === jsa.siteId)?.name)}
      assetName={findMatchedAssetName(jsa)}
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
          <ChipRow>
            <SelectChip label="Site" options={buildSiteOptions(sites)} value={siteId} onChange={setSiteId} />
          </ChipRow>
        )
      }
      query={query}
      items={hits}
      renderItem={renderHit}
      emptyState={isBlank(text) ? NO_JSAS : NO_MATCH}
    />
  );
}
