import { describeRecordSubject, describeStopCause } from '@midrail/rules';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, Button, Column, Icon, layoutStyles, Screen } from '../../components/common/index.js';
import { COLORS, RADII } from '../../constants/theme.js';
import { useServices } from '../../context/ServicesContext.js';
import { useIsNarrow } from '../../context/TextScaleContext.jsx';
import { useAnnouncement } from '../../hooks/useAnnouncement.js';
import { useAsyncValue } from '../../hooks/useAsyncValue.js';
import { useBackGuard } from '../../hooks/useBackGuard.js';
import { useStops } from '../../hooks/useStops.js';
import { resetToHome } from '../../navigation/resetToHome.js';
import { CallSheet } from './CallSheet.jsx';
import { DeliveryNotice } from './DeliveryNotice.jsx';
import { EvidenceCard } from './EvidenceCard.jsx';
import { ResumeSheet } from './ResumeSheet.jsx';

const INSTRUCTION = 'Do not continue. Seek advice from your supervisor before resuming.';

export function StopWorkScreen({ route, navigation }) {
  const { stopId, isOverDraft } = route.params;
  const { stopWork, device } = useServices();
  const stop = useStops().find(({ id }) => id === stopId);
  const draft = useAsyncValue(stopWork.openStop, stopId);
  const isNarrow = useIsNarrow();
  const [sheetName, setSheetName] = useState(null);
  // Kept here, so that closing the sheet by accident keeps the name.
  const [adviser, setAdviser] = useState('');
  const closeSheet = () => setSheetName(null);

  useAnnouncement(`Stop work. ${describeStopCause(stop).title}. ${INSTRUCTION}`);

  useEffect(() => {
    device.haptics.playStopAlert();
    return stopWork.finishStopEdits;
  }, [device, stopWork]);

  // The hardware Back button does not leave. The two ways out are to pause and to resume.
  useBackGuard(() => false);

  function returnToCheck() {
    closeSheet();
    if (isOverDraft || !draft) navigation.pop();
    else navigation.replace('CheckRunner', { checkId: stop.checkId });
  }

  return (
    <>
      <StatusBar style="light" />
      <Screen backgroundColor={COLORS.danger}>
        <Column gap={8} style={styles.heading}>
          {!isNarrow && (
            <View style={styles.emblem}>
              <Icon name="alert-octagon" size={52} color={COLORS.danger} />
            </View>
          )}
          <AppText role="heading" size={40} weight="bold" color={COLORS.inverse} isCentered>
            Stop work
          </AppText>
          <AppText role="alert" size={18} weight="medium" color={COLORS.inverse} isCentered>
            {INSTRUCTION}
          </AppText>
          <AppText color={COLORS.inverse} isCentered>
            {describeRecordSubject(stop)}
          </AppText>
        </Column>
        <EvidenceCard stop={stop} isEditable={draft !== undefined} />
        <DeliveryNotice stop={stop} />
        <View style={layoutStyles.fill} />
        <Button
          label="Call for advice"
          icon="phone"
          variant="dangerInverse"
          onPress={() => setSheetName('call')}
        />
        <Button
          label="Record and pause"
          icon="pause"
          variant="dangerDark"
          onPress={() => resetToHome(navigation, { tab: 'Drafts' })}
        />
        <Button
          label="I have received advice"
          variant="dangerOutline"
          onPress={() => setSheetName('resume')}
        />
      </Screen>
      {sheetName === 'call' && <CallSheet onClose={closeSheet} />}
      {sheetName === 'resume' && (
        <ResumeSheet
          stop={stop}
          adviser={adviser}
          onAdviserChange={setAdviser}
          onResumed={returnToCheck}
          onClose={closeSheet}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  heading: { alignItems: 'center', marginTop: 24 },
  emblem: { padding: 18, borderRadius: RADII.pill, backgroundColor: COLORS.page },
});
