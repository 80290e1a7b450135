import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useSetupStore } from './setupStore';
import { useMembershipsQuery } from '../../api/memberships';
import {
  Button,
  EmptyState,
  HeaderButton,
  Logo,
  QueryView,
  Screen,
  Text,
  TextLink,
} from '../../components';
import { useUser } from '../../stores/sessionStore';
import { GAP } from '../../theme';
import { UnsentReports } from '../absences/components/UnsentReports';
import { PersonalDataRows } from '../auth/components/PersonalDataRows';
import { useSignOut } from '../auth/hooks';
import { RejectedShifts } from '../time/components/RejectedShifts';

/** Shown while the memberships load, and to a user who has none. */
export function WelcomeScreen({ navigation }) {
  const { t } = useTranslation();
  const user = useUser();
  const membershipsQuery = useMembershipsQuery();
  const signOut = useSignOut();

  useEffect(() => {
    if (!useSetupStore.getState().isRequested) return;
    useSetupStore.setState({ isRequested: false });
    navigation.navigate('CreateEntity');
  }, [navigation]);

  const header = (
    <View style={styles.header}>
      <Logo size={44} />
      <Text variant="title" tone="onBrand" style={styles.title}>
        Rappo
      </Text>
      <HeaderButton icon="logout" label={t('auth.signOut')} onPress={signOut} />
    </View>
  );
  return (
    <Screen header={header} onRefresh={membershipsQuery.refetch}>
      <RejectedShifts />
      <UnsentReports />
      <QueryView query={membershipsQuery}>
        {() => (
          <EmptyState
            icon="domain"
            title={t('entities.welcomeTitle', { name: user.first_name })}
            message={t('entities.welcomeMessage')}
          >
            <Button
              icon="plus"
              label={t('auth.setUpCompany')}
              onPress={() => navigation.navigate('CreateEntity')}
            />
            <TextLink
              label={t('auth.pasteLink')}
              onPress={() => navigation.navigate('PasteLink')}
            />
          </EmptyState>
        )}
      </QueryView>
      {membershipsQuery.data && <PersonalDataRows />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: GAP },
  title: { flex: 1 },
});
