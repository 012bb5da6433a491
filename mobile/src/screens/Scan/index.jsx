import { normalizePin, PIN_LENGTH } from '@midrail/rules';
import { useRef, useState } from 'react';
import { ErrorNotice, Screen, ScreenHeader, TextField } from '../../components/common/index.js';
import { useServices } from '../../context/ServicesContext.js';
import { useAction } from '../../hooks/useAction.js';
import { Viewfinder } from './Viewfinder.jsx';

export function ScanScreen({ navigation }) {
  const { assets } = useServices();
  const [pin, setPin] = useState('');
  const lastQrValueRef = useRef(null);

  function openAsset(asset) {
    setPin('');
    lastQrValueRef.current = null;
    navigation.navigate('Asset', { assetId: asset.id });
  }

  const pinLookup = useAction(async (digits) => openAsset(await assets.resolvePin(digits)));
  const qrLookup = useAction(async (qrValue) => openAsset(await assets.resolveQrValue(qrValue)));

  // The camera reports a code again and again while it is in view.
  function handleScan(qrValue) {
    if (qrValue === lastQrValueRef.current) return;
    lastQrValueRef.current = qrValue;
    qrLookup.run(qrValue);
  }

  function handlePinChange(text) {
    const digits = normalizePin(text);
    setPin(digits);
    if (digits.length === PIN_LENGTH) pinLookup.run(digits);
  }

  // A longer paste is refused, not cut: its first six digits could be another asset's PIN.
  const lengthError = pin.length > PIN_LENGTH && `A PIN has ${PIN_LENGTH} digits.`;

  return (
    <Screen header={<ScreenHeader title="Scan/PIN" subtitle="Use the label on the asset" />}>
      <Viewfinder onScan={handleScan} />
      <ErrorNotice message={qrLookup.errorMessage} />
      <TextField
        label="6-digit PIN"
        placeholder="Type the PIN"
        inputMode="numeric"
        autoComplete="off"
        size={22}
        weight="medium"
        minHeight={64}
        value={pin}
        error={pin.length === PIN_LENGTH ? pinLookup.errorMessage : lengthError}
        onChangeText={handlePinChange}
      />
    </Screen>
  );
}
