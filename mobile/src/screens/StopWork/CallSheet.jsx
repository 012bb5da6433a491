import { useState } from 'react';
import { AppText, Button, ChipGroup, ErrorNotice, Sheet, TextField } from '../../components/common/index.js';
import { COLORS } from '../../constants/theme.js';
import { useServices } from '../../context/ServicesContext.js';
import { useAction } from '../../hooks/useAction.js';
import { callAdviser, pickAdviserNumbers } from '../../services/advice.js';

export function CallSheet({ onClose }) {
  const { device } = useServices();
  const [phoneNumber, setPhoneNumber] = useState('');
  const [contactNumbers, setContactNumbers] = useState([]);
  const call = useAction(() => callAdviser(device, phoneNumber));
  const contactPick = useAction(async () => {
    const numbers = await pickAdviserNumbers(device);
    setContactNumbers(numbers);
    if (numbers.length > 0) setPhoneNumber(numbers[0]);
  });

  return (
    <Sheet title="Call for advice" onClose={onClose}>
      <TextField
        label="Phone number"
        inputMode="tel"
        autoComplete="off"
        value={phoneNumber}
        error={call.errorMessage}
        onChangeText={setPhoneNumber}
      />
      {contactNumbers.length > 1 && (
        <ChipGroup
          label="This contact's numbers"
          options={contactNumbers.map((number) => ({ value: number, label: number }))}
          value={phoneNumber}
          onChange={setPhoneNumber}
        />
      )}
      <ErrorNotice message={contactPick.errorMessage} />
      <Button label="Call" icon="phone" onPress={call.run} />
      <Button label="Choose from contacts" icon="users" variant="secondary" onPress={contactPick.run} />
      <AppText size={12} color={COLORS.secondary} isCentered>
        Midrail reads only the contact you choose, and does not keep the number.
      </AppText>
    </Sheet>
  );
}
