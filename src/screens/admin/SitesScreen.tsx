import { useState } from 'react';
import { Button } from '../../components/Button';
import { ListCard } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { IconBox } from '../../components/IconBox';
import { IconButton } from '../../components/IconButton';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/screen/Screen';
import type { Site } from '../../services/generated/api';
import { useSites } from '../../services/sites';
import { formatCount } from '../../utils/text';
import { QueryView } from '../common/QueryView';
import type { ScreenProps } from '../routes';
import { SiteSheet } from './SiteSheet';

export function SitesScreen({ route }: ScreenProps<'Sites'>) {
  const query = useSites();
  const [sheetProps, setSheetProps] = useState<{ site?: Site } | null>(
    route.params?.shouldOpenForm ? {} : null,
  );
  const addSite = () => setSheetProps({});
  return (
    <Screen
      title="Sites"
      subtitle={query.data?.length ? formatCount(query.data.length, 'site') : undefined}
      actions={<IconButton icon="add" label="Add site" variant="primary" onPress={addSite} />}
      onRefresh={query.refetch}
    >
      <QueryView query={query}>
        {(sites) =>
          sites.length === 0 ? (
            <EmptyState
              icon="location-outline"
              title="No sites yet"
              message="Add each place where people work. Shifts, QR codes and NFC tags belong to a site."
            >
              <Button label="New site" icon="add" onPress={addSite} />
            </EmptyState>
          ) : (
            <ListCard>
              {sites.map((site) => (
                <ListRow
                  key={site.id}
                  title={site.name}
                  detail={site.lat !== null && site.lng !== null ? `${site.lat}, ${site.lng}` : null}
                  leading={<IconBox icon="location-outline" tone="sky" />}
                  onPress={() => setSheetProps({ site })}
                />
              ))}
            </ListCard>
          )
        }
      </QueryView>
      {sheetProps && <SiteSheet {...sheetProps} onClose={() => setSheetProps(null)} />}
    </Screen>
  );
}
