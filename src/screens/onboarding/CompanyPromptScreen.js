import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  ActionBar,
  BrandPattern,
  Button,
  Card,
  Icon,
  ListCard,
  ListRow,
  Screen,
  ScreenContent,
  ScreenHeader,
  Stack,
  Text,
} from '../../components';
import { spacing } from '../../theme';

const BENEFITS = [
  { name: 'showcase', icon: 'storefront-outline', tone: 'primary' },
  { name: 'requests', icon: 'inbox-arrow-down-outline', tone: 'info' },
  { name: 'offers', icon: 'handshake-outline', tone: 'success' },
];

/** The last step of onboarding. Either choice leaves the tabs at the bottom of the stack. */
export function CompanyPromptScreen({ navigation }) {
  const { t } = useTranslation();

  function finishOnboarding(...routes) {
    navigation.reset({ index: routes.length, routes: [{ name: 'Tabs' }, ...routes] });
  }

  return (
    <Screen>
      <ScreenHeader
        showBack={false}
        title={t('onboarding.company.title')}
        subtitle={t('onboarding.step', { step: 2 })}
      />
      <ScreenContent>
        <Card padded={false}>
          <BrandPattern style={styles.hero}>
            <Icon name="domain" size="huge" color="white" />
            <Text role="heading" variant="title" color="white">
              {t('onboarding.company.heading')}
            </Text>
          </BrandPattern>
          <Stack style={styles.message}>
            <Text color="textMuted">{t('onboarding.company.message')}</Text>
          </Stack>
        </Card>
        <ListCard>
          {BENEFITS.map(({ name, icon, tone }) => (
            <ListRow
              key={name}
              icon={icon}
              tone={tone}
              title={<Text>{t(`onboarding.company.benefits.${name}`)}</Text>}
            />
          ))}
        </ListCard>
      </ScreenContent>
      <ActionBar>
        <Button
          grow
          variant="outline"
          label={t('common.skip')}
          onPress={() => finishOnboarding()}
        />
        <Button
          grow
          label={t('onboarding.company.create')}
          onPress={() => finishOnboarding({ name: 'CompanyEditor' })}
        />
      </ActionBar>
    </Screen>
  );
}

const styles = StyleSheet.create({
  hero: { gap: spacing.md, padding: spacing.lg, paddingTop: spacing.xl * 2 },
  message: { padding: spacing.lg },
});
