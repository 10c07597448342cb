import type { Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, type AppTextProps } from '../../components/AppText';
import { Row } from '../../components/layout';
import { joinDetails } from '../../core/format/text';
import { allocateColumnWidths, estimateCellWidth } from '../../features/sharing/pdf/tableLayout';
import { estimateWidth } from '../../features/sharing/pdf/textMetrics';
import { describeOmittedRows, isRightAligned, type Report } from '../../features/sharing/Report';
import { getTint, PALETTES, WATERMARK_OPACITY } from '../../theme/tokens';
import { PaletteContext } from '../../theme/useColors';

const IMAGE_WIDTH = 560;
/** The table's width at the PDF's smaller font size, which the column widths are estimated for. */
const TABLE_LAYOUT_WIDTH = 450;
const WATERMARK_WIDTH = 440;
const colors = PALETTES.light;

/** The recipient sees the same image whatever text size the sender's phone uses. */
function FixedText(props: AppTextProps) {
  return <AppText variant="detail" allowFontScaling={false} {...props} />;
}

function Watermark({ text }: { text: string }) {
  const emWidth = estimateWidth(text, 1);
  // A long name wraps, so its area rather than its width sets the size.
  const fontSize = Math.min(64, Math.max(WATERMARK_WIDTH / emWidth, 170 / Math.sqrt(emWidth)));
  return (
    <View style={[StyleSheet.absoluteFill, styles.watermarkLayer]}>
      <View style={styles.watermark}>
        <FixedText variant="row" isCentered style={{ fontSize }}>
          {text}
        </FixedText>
      </View>
    </View>
  );
}

function Table({ report }: { report: Report }) {
  const { columns } = report;
  const rows = [columns.map((column) => column.label), ...report.rows];
  const contentWidths = columns.map((_, index) =>
    Math.max(...rows.map((cells) => estimateCellWidth(cells[index] ?? ''))),
  );
  const widths = allocateColumnWidths(columns, contentWidths, TABLE_LAYOUT_WIDTH);
  return rows.map((cells, rowIndex) => (
    <Row key={rowIndex} gap={0} style={[styles.tableRow, rowIndex === 0 && styles.highlighted]}>
      {columns.map((column, index) => (
        <View key={column.label} style={{ flex: widths[index] }}>
          <FixedText
            variant={rowIndex === 0 ? 'badge' : 'detail'}
            isFigure={column.kind === 'figure'}
            style={[styles.cell, isRightAligned(column) && styles.rightAligned]}
          >
            {cells[index]}
          </FixedText>
        </View>
      ))}
    </Row>
  ));
}

interface ReportImageProps {
  report: Report;
  hasWatermark: boolean;
  ref: Ref<View>;
}

/** Draws `report` off screen, always in the light theme, for `ViewCapture`. */
export function ReportImage({ report, hasWatermark, ref }: ReportImageProps) {
  const omittedRows = describeOmittedRows(report, report.rows.length);
  return (
    <PaletteContext value={colors}>
      <View aria-hidden style={styles.offScreen}>
        <View ref={ref} collapsable={false} style={styles.image}>
          <View style={styles.heading}>
            <FixedText variant="total" color="action">
              {report.companyName}
            </FixedText>
            <FixedText variant="row">{joinDetails(report.title, report.subject)}</FixedText>
            <FixedText color="muted">
              {joinDetails(...report.filters, report.dataTimeLabel)}
            </FixedText>
          </View>
          <Table report={report} />
          {!!omittedRows && (
            <FixedText color="muted" style={styles.cell}>
              {omittedRows}
            </FixedText>
          )}
          {report.totals.map(({ label, value }, index) => {
            const isMainTotal = index === report.totals.length - 1;
            const variant = isMainTotal ? 'header' : 'detail';
            return (
              <Row key={label} style={[styles.total, isMainTotal && styles.highlighted]}>
                <FixedText variant={variant} style={styles.cell}>
                  {label}
                </FixedText>
                <FixedText variant={variant} isFigure style={styles.cell}>
                  {value}
                </FixedText>
              </Row>
            );
          })}
          {hasWatermark && <Watermark text={report.companyName} />}
        </View>
      </View>
    </PaletteContext>
  );
}

const styles = StyleSheet.create({
  offScreen: { position: 'absolute', top: 0, left: -10_000 },
  image: { width: IMAGE_WIDTH, minHeight: 340, padding: 20, backgroundColor: colors.background },
  heading: { gap: 3, marginBottom: 14 },
  tableRow: { borderBottomWidth: 1, borderColor: colors.outline },
  highlighted: { backgroundColor: getTint(colors.action) },
  cell: { padding: 6 },
  rightAligned: { textAlign: 'right' },
  total: { alignSelf: 'flex-end', justifyContent: 'space-between', minWidth: '60%' },
  watermarkLayer: { alignItems: 'center', justifyContent: 'center' },
  watermark: {
    width: WATERMARK_WIDTH,
    opacity: WATERMARK_OPACITY,
    transform: [{ rotate: '-28deg' }],
  },
});
