import { useEffect, useState } from 'react';
import { useParams } from 'react-router-dom';
import { QueryState } from '../../../components/ui/QueryState.jsx';
import { useApiQuery, useLists } from '../../../hooks/useApi.js';
import { Page, SplitColumns } from '../../../layouts/Page.jsx';
import { createDraftStore } from './draftStore.js';
import { EditorActions } from './EditorActions.jsx';
import { EditorContext, useDraftState, useEditor } from './editorContext.js';
import { ProblemsCard, SaveErrorNotice } from './EditorNotices.jsx';
import { LeaveGuard } from './LeaveGuard.jsx';
import { OutlineEditor } from './OutlineEditor.jsx';
import { AssetsCard, VersionsCard } from './SideCards.jsx';

function EditorLayout() {
  const { jsa } = useEditor();
  const title = useDraftState((state) => state.savedOutline.title);
  const loadedRevision = useDraftState((state) => state.loadedRevision);
  const aside = (
    <>
      <ProblemsCard />
      <VersionsCard />
      <AssetsCard />
    </>
  );
  return (
    <Page
      title={title || 'Untitled'}
      subtitle={jsa.siteName}
      parentPath="/jsas"
      actions={<EditorActions />}
      pinnedNotice={<SaveErrorNotice />}
    >
      <SplitColumns aside={aside} isAsidePinned>
        <OutlineEditor key={loadedRevision} />
      </SplitColumns>
      <LeaveGuard />
    </Page>
  );
}

function Editor({ jsa, ...contextValues }) {
  const [store] = useState(() => createDraftStore(jsa));
  useEffect(() => store.receiveJsa(jsa), [store, jsa]);
  return (
    <EditorContext value={{ jsa, store, ...contextValues }}>
      <EditorLayout />
    </EditorContext>
  );
}

export default function JsaEditorPage() {
  // Not cached, so that the editor never opens on a draft older than the last save.
  const jsaQuery = useApiQuery(`/jsas/${useParams().id}`, { gcTime: 0 });
  const listsQuery = useLists('users', 'sites', 'assets');
  return (
    <QueryState query={jsaQuery}>
      {(jsa) => (
        <QueryState query={listsQuery}>
          {(lists) => <Editor key={jsa.id} jsa={jsa} reloadJsa={jsaQuery.refetch} {...lists} />}
        </QueryState>
      )}
    </QueryState>
  );
}
