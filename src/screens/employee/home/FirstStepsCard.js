// HR's way to fill a new organization, shown for as long as its founder is alone in it.
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, Panel, Text } from '../../../components/kit';
import { useCatalog } from '../../../hooks/session';

const FirstStepsCard = () => {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const isAlone = useCatalog('headcount').data?.everAdded === 1;
    return isAlone ? (
        <Panel padded>
            <View>
                <Text role="heading" aria-level={2} variant="title">
                    {t('people.firstSteps.title')}
                </Text>
                <Text tone="muted">{t('people.firstSteps.message')}</Text>
            </View>
            <Button
                icon="plus"
                label={t('people.form.add')}
                onPress={() => navigation.navigate('EmployeeForm')}
            />
            <Button
                variant="secondary"
                icon="file-import-outline"
                label={t('people.firstSteps.import')}
                onPress={() => navigation.navigate('Import', { kind: 'employees' })}
            />
        </Panel>
    ) : null;
};

export default FirstStepsCard;
