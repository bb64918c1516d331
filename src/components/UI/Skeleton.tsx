import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View, type DimensionValue } from 'react-native';

import { cornerRadius, MIN_ROW_HEIGHT, space, textStyles } from '../../theme/measurements';
import { tintColor } from '../../theme/palettes';
import { createStyleHook } from '../../theme/theme';
import { Card } from './Card';
import { RowGroup } from './RowGroup';

export interface SkeletonProps {
  /**
   * The body of a page: `page` is a summary card above rows, and `rows` and `cards` are a `RecordList`
   * of that variant alone. `form` is the fields of a sheet, `row` one row of a list,
   * `inline` the text inside one card, and `caption` one line of small text inside a control.
   */
  variant?: 'page' | 'rows' | 'cards' | 'form' | 'row' | 'inline' | 'caption';
}

const TITLE_WIDTHS = ['62%', '45%', '70%', '52%'] as const;

/** Takes the height of one line of `Typography`. */
function TextLine({ variant, width }: { variant: keyof typeof textStyles; width: DimensionValue }) {
  const styles = useStyles();
  const scale = Math.min(useWindowDimensions().fontScale, 2);
  const { fontSize, lineHeight } = textStyles[variant];
  return (
    <View style={[styles.line, { height: lineHeight * scale }]}>
      <View style={[styles.bar, { width, height: fontSize * scale * 0.8 }]} />
    </View>
  );
}

function SummaryCard() {
  return (
    <Card>
      <View>
        <TextLine variant="caption" width="30%" />
        <TextLine variant="title" width="50%" />
        <TextLine variant="caption" width="75%" />
      </View>
    </Card>
  );
}

function TextRow({ titleWidth }: { titleWidth: DimensionValue }) {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      <View style={styles.tile} />
      <View style={styles.rowText}>
        <TextLine variant="body" width={titleWidth} />
        <TextLine variant="caption" width="32%" />
      </View>
    </View>
  );
}

function RowSection() {
  const styles = useStyles();
  return (
    <View>
      <View style={styles.sectionTitle}>
        <TextLine variant="heading" width="28%" />
      </View>
      <RowGroup>
        {TITLE_WIDTHS.map((width) => (
          <TextRow key={width} titleWidth={width} />
        ))}
      </RowGroup>
    </View>
  );
}

function Field() {
  const styles = useStyles();
  return (
    <View style={styles.field}>
      <TextLine variant="label" width="24%" />
      <View style={styles.input} />
    </View>
  );
}

const SHAPES: Record<NonNullable<SkeletonProps['variant']>, ReactNode> = {
  page: (
    <>
      <SummaryCard />
      <RowSection />
    </>
  ),
  rows: <RowSection />,
  cards: [0, 1, 2].map((index) => <SummaryCard key={index} />),
  inline: (
    <View>
      <TextLine variant="body" width="80%" />
      <TextLine variant="caption" width="50%" />
    </View>
  ),
  caption: <TextLine variant="caption" width="60%" />,
  row: <TextRow titleWidth="62%" />,
  form: [0, 1, 2, 3].map((index) => <Field key={index} />),
};

export function Skeleton({ variant = 'page' }: SkeletonProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isPageBody = variant === 'page' || variant === 'rows' || variant === 'cards';
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={[styles.shapes, isPageBody && styles.pageBody]}
    >
      {SHAPES[variant]}
    </View>
  );
}

const useStyles = createStyleHook((palette) => ({
  shapes: { gap: space.md },
  pageBody: { flexShrink: 1, overflow: 'hidden', paddingHorizontal: space.lg, paddingVertical: space.xs },
  line: { justifyContent: 'center' },
  // Translucent, so that it shows on a muted or grey card too.
  bar: { borderRadius: cornerRadius.full, backgroundColor: tintColor(palette.secondaryText, 0.16) },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: 9,
  },
  tile: { width: 28, height: 28, borderRadius: 8, backgroundColor: palette.muted },
  sectionTitle: { paddingHorizontal: 2, paddingVertical: 6 },
  rowText: { flex: 1 },
  field: { gap: 6 },
  input: { height: MIN_ROW_HEIGHT, borderRadius: cornerRadius.card, backgroundColor: palette.muted },
}));
