import type { Product } from '@carryfolio/contract/books';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { DetailRow, FigureRow, HeroFigure } from '../../components/figures';
import { Column } from '../../components/layout';
import { ListCard } from '../../components/ListItem';
import { Pill } from '../../components/Pill';
import { ScrollContent } from '../../components/Screen';
import { SectionTitle } from '../../components/SectionTitle';
import { SplitLine } from '../../components/SplitLine';
import { formatDay } from '../../core/format/dates';
import { formatMoney, formatQuantity } from '../../core/format/numbers';
import { useOpenCompany } from '../../features/companies/useCompany';
import { RATE_LABELS } from '../../features/products/productReport';
import { getStockWarning } from '../../features/products/stock';
import { useProduct } from '../../features/products/useProduct';
import type { ScreenProps } from '../routes';
import { ReadFallback } from '../shared/ReadFallback';
import { DataScreen } from '../shared/StackScreen';
import { useSyncRefreshControl } from '../shared/useSyncRefreshControl';

function ProductDetails({ product }: { product: Product }) {
  const company = useOpenCompany();
  const warning = getStockWarning(product);
  return (
    <>
      <Card variant="hero">
        <SplitLine text="Stock" variant="detail" color="muted">
          <Pill label={warning ?? 'In stock'} tone={warning ? 'bad' : 'good'} />
        </SplitLine>
        <Column gap={2}>
          <HeroFigure value={formatQuantity(product.stockQty, company)} />
          <AppText color="muted">{product.unit}</AppText>
        </Column>
      </Card>
      <SectionTitle>Rates</SectionTitle>
      <ListCard>
        {RATE_LABELS.map(({ field, label }) => (
          <FigureRow key={field} label={label} value={formatMoney(product[field], company)} />
        ))}
      </ListCard>
      <SectionTitle>Details</SectionTitle>
      <ListCard>
        <DetailRow label="Name" value={product.name} />
        <DetailRow label="Code" value={product.code || 'None'} />
        <DetailRow label="Group" value={product.group || 'None'} />
        <DetailRow
          label="Last movement"
          value={product.lastMovement ? formatDay(product.lastMovement) : 'None yet'}
        />
      </ListCard>
    </>
  );
}

export function ProductDetailScreen({ route }: ScreenProps<'ProductDetail'>) {
  const product = useProduct(route.params.productId);
  return (
    <DataScreen title={product.data?.name ?? 'Product'} subtitle={product.data?.code}>
      <ScrollContent refreshControl={useSyncRefreshControl()}>
        {product.data ? (
          <ProductDetails product={product.data} />
        ) : (
          <ReadFallback state={product} />
        )}
      </ScrollContent>
    </DataScreen>
  );
}
