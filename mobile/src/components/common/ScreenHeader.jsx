import { useNavigation } from '@react-navigation/native';
import { COLORS } from '../../constants/theme.js';
import { AppText } from './AppText.jsx';
import { IconButton } from './Button.jsx';
import { Column, Row } from './Layout.jsx';

export function ScreenHeader({ title, subtitle, children }) {
  const navigation = useNavigation();
  return (
    <Row gap={12}>
      <IconButton label="Back" icon="arrow-left" onPress={navigation.goBack} />
      <Column gap={0} isFlexible>
        <AppText role="heading" size={24} weight="bold" numberOfLines={2}>
          {title}
        </AppText>
        {subtitle ? (
          <AppText color={COLORS.secondary} numberOfLines={2}>
            {subtitle}
          </AppText>
        ) : null}
      </Column>
      {children}
    </Row>
  );
}
