import { ListScreen, SectionTitle } from '../../components/common/index.js';
import { SaveFailureNotice } from '../../components/draft/SaveFailureNotice.jsx';
import { Greeting } from './Greeting.jsx';
import { StatusCard } from './StatusCard.jsx';

/** What the three tabs share: the greeting and the status card above a titled list. */
export function HomeTab({ title, notice, ...listProps }) {
  return (
    <ListScreen
      isAboveTabBar
      header={<Greeting />}
      listHeader={
        <>
          <SaveFailureNotice />
          <StatusCard />
          <SectionTitle>{title}</SectionTitle>
          {notice}
        </>
      }
      {...listProps}
    />
  );
}
