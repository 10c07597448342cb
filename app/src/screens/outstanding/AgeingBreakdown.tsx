import { AgeingBar } from '../../components/AgeingBar';
import { FigureGroup } from '../../components/figures';
import { formatMoney } from '../../core/format/numbers';
import { useOpenCompany } from '../../features/companies/useCompany';
import {
  AGEING_BUCKETS,
  getBucketPercentages,
  type Ageing,
} from '../../features/outstanding/ageing';
import { formatOverdueRange } from '../../features/outstanding/outstandingLabels';

const BUCKET_LABELS = AGEING_BUCKETS.map(
  (bucket, index) => `${formatOverdueRange(bucket)}${index === 0 ? ' days' : ''}`,
);

export function AgeingBreakdown({ ageing }: { ageing: Ageing }) {
  const company = useOpenCompany();
  if (ageing.billCount === 0) return null;
  const percentages = getBucketPercentages(ageing.bucketTotals);
  if (percentages) return <AgeingBar percentages={percentages} labels={BUCKET_LABELS} />;

  // A bucket in credit has no share of a bar, so the amounts are shown instead.
  const figures = BUCKET_LABELS.map((label, index) => ({
    label,
    value: formatMoney(ageing.bucketTotals[index] ?? 0, company),
  }));
  return <FigureGroup figures={figures} />;
}
