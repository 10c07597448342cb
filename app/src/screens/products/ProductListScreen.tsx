import { memo, useState } from 'react';
import { AppText } from '../../components/AppText';
import { FigureGroup } from '../../components/figures';
import { ListRow } from '../../components/ListItem';
import { Pill } from '../../components/Pill';
import { SearchField } from '../../components/SearchField';
import { SplitLine } from '../../components/SplitLine';
import { SwitchRow } from '../../components/SwitchRow';
import { IconAvatar } from '../../components/Avatar';
import { Column, Row } from '../../components/layout';
import { formatCountOf, formatMoney } from '../../core/format/numbers';
import { joinDetails, joinSpoken } from '../../core/format/text';
import { usePagedList } from '../../features/companies/useBooks';
import { useOpenCompany } from '../../features/companies/useCompany';
import { defineProductReport, RATE_LABELS } from '../../features/products/productReport';
import { createProductSource } from '../../features/products/productSource';
import { formatStock, getStockWarning } from '../../features/products/stock';
import { useSetting } from '../../features/settings/useSetting';
import type { ProductRow } from '../../local-db/rows';
import { useAppNavigation } from '../routes';
import { BooksList } from '../shared/BooksList';
import { NO_PRODUCTS, NO_MATCH } from '../shared/emptyStates';
import { ShareButton } from '../shared/ShareButton';
import { DataScreen } from '../shared/StackScreen';

const ProductListRow = memo(function ProductListRow({ product }: { product: ProductRow }) {
  const navigation = useAppNavigation();
  const company = useOpenCompany();
  const stock = formatStock(product, company);
  const warning = getStockWarning(product);
  const rates = RATE_LABELS.map(({ field, label }) => ({
    label,
    value: formatMoney(product[field], company),
  }));
  const spokenRates = rates.map(({ label, value }) => `${label} ${value}`);
  return (
    <ListRow
      label={joinSpoken(product.name, product.code, `Stock ${stock}`, warning, ...spokenRates)}
      onPress={() => navigation.navigate('ProductDetail', { productId: product.id })}
    >
      <Column gap={8}>
        <Row>
          <IconAvatar icon="cube-outline" tone={warning ? 'bad' : 'info'} />
          <Column gap={2} isFlexible>
            <SplitLine text={product.name} variant="row">
              <Pill label={stock} tone={warning ? 'bad' : 'good'} />
            </SplitLine>
            <SplitLine text={product.code && `Code ${product.code}`} variant="detail" color="muted">
              <AppText variant="badge" color="bad">
                {warning}
              </AppText>
            </SplitLine>
          </Column>
        </Row>
        <FigureGroup figures={rates} />
      </Column>
    </ListRow>
  );
});

export function ProductListScreen() {
  const company = useOpenCompany();
  const order = useSetting('itemOrder');
  const [search, setSearch] = useState('');
  const [includesPurchaseRates, setIncludesPurchaseRates] = useState(false);
  const filter = { search, order };
  const list = usePagedList(createProductSource(filter));
  const productCount = list.summary?.productCount ?? null;

  const shareButton = (
    <ShareButton
      readReport={defineProductReport(filter, company, { includesPurchaseRates })}
      onOpen={() => setIncludesPurchaseRates(false)}
    >
      <SwitchRow
        icon="pricetag-outline"
        label="Include purchase rates"
        detail="Leave this off for customers"
        isOn={includesPurchaseRates}
        onChange={setIncludesPurchaseRates}
      />
    </ShareButton>
  );

  return (
    <DataScreen
      title="Products"
      subtitle={joinDetails(
        productCount !== null && formatCountOf('item', productCount, company),
        `by ${order}`,
      )}
      action={shareButton}
    >
      <BooksList
        controls={<SearchField label="Search name or code" value={search} onChange={setSearch} />}
        list={list}
        renderRow={(product) => <ProductListRow product={product} />}
        filterKey={search}
        emptyState={search ? NO_MATCH : NO_PRODUCTS}
      />
    </DataScreen>
  );
}
