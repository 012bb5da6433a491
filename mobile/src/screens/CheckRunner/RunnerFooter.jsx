import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { Button, layoutStyles, Row } from '../../components/common/index.js';

export const RunnerFooter = memo(function RunnerFooter({ nextLabel, onBack, onNext }) {
  return (
    <Row gap={12}>
      <Button label="Back" variant="secondary" style={styles.back} onPress={onBack} />
      <Button label={nextLabel} trailingIcon="arrow-right" style={layoutStyles.fill} onPress={onNext} />
    </Row>
  );
});

const styles = StyleSheet.create({ back: { minWidth: '31%' } });
