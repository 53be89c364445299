import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import CarFront from 'lucide-react-native/icons/car-front';
import Download from 'lucide-react-native/icons/download';
import FolderArchive from 'lucide-react-native/icons/folder-archive';
import { useState, type ReactNode } from 'react';
import { CHILD_TABLES } from '@garage/core/garage/tables';
import type { Separator } from '@garage/core/imports/export/contracts';
import { currentLanguage } from '../../../platform/language';
import { Button } from '../../../ui/Button';
import { ChoiceField } from '../../../ui/form/ChoiceField';
import { SelectField } from '../../../ui/form/SelectField';
import { IconTile } from '../../../ui/Icon';
import { Card, Columns, Row, RowGroup, Section, Stack } from '../../../ui/layout';
import { ListRow } from '../../../ui/ListRow';
import { Screen } from '../../../ui/Screen';
import { EmptyState } from '../../../ui/states';
import { Text } from '../../../ui/Text';
import { useVehicles } from '../../garage/GarageProvider';
import { KINDS } from '../../garage/kinds';
import { vehicleOption } from '../../garage/vehicles/vehicleOption';
import { useDownload } from './useDownload';

export function ExportScreen(): ReactNode {
  const { t } = useLingui();
  return (
    <Screen title={t`Export records`} back="/profile" width="wide">
      {useVehicles().length > 0 ? (
        <Downloads />
      ) : (
        <EmptyState
          icon={CarFront}
          title={t`Nothing to export yet`}
          text={t`Whatever you put in your garage, you can take out again here.`}
          action={{ label: t`Add vehicle`, href: '/vehicles/new' }}
        />
      )}
    </Screen>
  );
}

function Downloads(): ReactNode {
  const { t } = useLingui();
  const vehicles = useVehicles();
  const [scope, setScope] = useState('all');
  const [separator, setSeparator] = useState<Separator>(currentLanguage() === 'en' ? 'comma' : 'semicolon');
  const chosen = vehicles.find(({ vehicle }) => vehicle.id === scope);
  const download = useDownload(chosen?.vehicle, separator);

  return (
    <Columns stackOnPhone>
      <Section title={t`Everything in one archive`}>
        <Card gap="lg">
          <Row>
            <IconTile icon={FolderArchive} size={48} />
            <Text variant="caption" color="muted" grow>
              {t`A ZIP file with every record, document and photo. Keep it as a backup: it imports back as it was.`}
            </Text>
          </Row>
          <Stack>
            <SelectField
              label={t`What to export`}
              options={[
                { value: 'all', label: t`The whole garage` },
                ...vehicles.map(({ vehicle }) => vehicleOption(vehicle)),
              ]}
              value={chosen?.vehicle.id ?? 'all'}
              onChange={setScope}
            />
            <ChoiceField
              label={t`How your spreadsheet writes numbers`}
              hint={t`Choose the other one if a file opens all in one column.`}
              options={[
                { value: 'comma', label: t`With a point: 40.5` },
                { value: 'semicolon', label: t`With a comma: 40,5` },
              ]}
              value={separator}
              onChange={setSeparator}
            />
          </Stack>
          <Button icon={Download} label={t`Download the archive`} {...download('archive')} />
        </Card>
      </Section>
      <Section title={t`One table for a spreadsheet`}>
        <RowGroup>
          {CHILD_TABLES.map((table) => {
            const records = (chosen ? [chosen] : vehicles).reduce((sum, each) => sum + each[table].length, 0);
            const kind = t(KINDS[table].tab);
            return (
              <ListRow
                key={table}
                icon={KINDS[table].icon}
                title={kind}
                subtitle={plural(records, { one: '# record', other: '# records' })}
                controls={
                  <Button
                    variant="plain"
                    compact
                    icon={Download}
                    label="CSV"
                    fullLabel={t`Download ${kind} as CSV`}
                    disabled={records === 0}
                    {...download(table)}
                  />
                }
              />
            );
          })}
        </RowGroup>
      </Section>
    </Columns>
  );
}
