import type { ReactNode } from 'react';
import type { CatalogItem } from '@garage/core/providers/listing';
import { RowGroup } from '../../ui/layout';
import { ListRow } from '../../ui/ListRow';
import { Text } from '../../ui/Text';
import { durationText, priceFromText } from './texts';

interface Props {
  catalog: CatalogItem[];
  hrefOf?: (serviceId: string) => string;
}

export const CatalogRows = ({ catalog, hrefOf }: Props): ReactNode => (
  <RowGroup>
    {catalog.map((item) => (
      <ListRow
        key={item.id}
        title={item.name}
        subtitle={durationText(item.durationMin)}
        value={
          <Text variant="label" tabular>
            {priceFromText(item)}
          </Text>
        }
        href={hrefOf?.(item.id)}
      />
    ))}
  </RowGroup>
);
