import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { UNCHECKED_SOURCE_NOTICE } from '../../core/resultText';
import { colors, radii, spacing } from '../../theme';
import type { MethodSource } from '../../types/result';
import { Banner } from '../ui/Banner';
import { BulletList } from '../ui/BulletList';
import { DataTableView } from '../ui/DataTableView';
import { Section } from '../ui/Section';
import { Typography } from '../ui/Typography';

export function MethodDetails({
  method,
}: {
  method: MethodSource;
}): ReactElement {
  const {
    name,
    verification,
    paragraphs,
    formulas = [],
    tables = [],
    appRules = [],
    citations,
  } = method;
  return (
    <View style={styles.details}>
      <Typography variant="heading" color="heading">
        {name}
      </Typography>
      {verification === 'unchecked' && (
        <Banner
          kind="warning"
          title={UNCHECKED_SOURCE_NOTICE}
          message="Some figures here could not be cross-checked against a source."
        />
      )}
      {paragraphs.map(paragraph => (
        <Typography key={paragraph}>{paragraph}</Typography>
      ))}
      {formulas.length > 0 && (
        <View style={styles.formulas}>
          {formulas.map(formula => (
            <Typography key={formula} variant="label" selectable>
              {formula}
            </Typography>
          ))}
        </View>
      )}
      {tables.map((table, index) => (
        <DataTableView key={index} table={table} />
      ))}
      {appRules.length > 0 && (
        <Section title="Arcmin’s own rules">
          <BulletList items={appRules} />
        </Section>
      )}
      {citations.length > 0 && (
        <Section title={citations.length === 1 ? 'Source' : 'Sources'}>
          <BulletList items={citations} />
        </Section>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  details: { gap: spacing.md },
  formulas: {
    gap: spacing.sm,
    padding: 14,
    borderRadius: radii.md,
    backgroundColor: colors.well,
  },
});
