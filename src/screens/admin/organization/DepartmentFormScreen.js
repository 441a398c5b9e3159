// Adds a department, or changes or deletes the one with the route's `id`.
import { useNavigation } from '@react-navigation/native';
import { itemOf } from '@staffroom/functions/domain/catalog';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
    ConfirmSheet,
    FormField,
    FormPage,
    FormText,
    IconButton,
    Page,
    QueryState,
} from '../../../components/kit';
import DepartmentBox from '../../../components/people/DepartmentBox';
import EmployeeBox from '../../../components/people/EmployeeBox';
import { useDeleteDepartment, useDepartmentForm } from '../../../hooks/organization';
import { useCatalog } from '../../../hooks/session';

const DepartmentForm = ({ department, ...page }) => {
    const { t } = useTranslation();
    const form = useDepartmentForm(department, useNavigation().goBack);
    return (
        <FormPage form={form} {...page}>
            <FormText form={form} name="name" label={t('people.departments.name')} autoCapitalize="words" />
            <FormField
                as={DepartmentBox}
                form={form}
                name="parentId"
                label={t('people.departments.parent')}
                noneLabel={t('people.departments.topLevel')}
                outside={department?.id}
            />
            <FormField
                as={EmployeeBox}
                form={form}
                name="headEmployeeId"
                label={t('people.departments.head')}
                placeholder={t('people.nobody')}
            />
        </FormPage>
    );
};

const ExistingDepartment = ({ id }) => {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const department = useCatalog('departments', { select: (catalog) => itemOf(catalog, id) });
    const deletion = useDeleteDepartment();
    const [isAsking, setIsAsking] = useState(false);
    const title = t('people.departments.edit');
    const deleteLabel = t('people.departments.delete');
    return (
        <>
            {department.data && !deletion.isSuccess ? (
                <DepartmentForm
                    title={title}
                    department={department.data}
                    actions={
                        <IconButton
                            icon="trash-can-outline"
                            label={deleteLabel}
                            onPress={() => setIsAsking(true)}
                        />
                    }
                />
            ) : (
                <Page title={title}>
                    <QueryState query={department} empty={{ title: t('common.refusals.notFound') }}>
                        {() => null}
                    </QueryState>
                </Page>
            )}
            <ConfirmSheet
                destructive
                visible={isAsking}
                title={t('people.departments.deleteQuestion')}
                message={t('people.departments.deleteHint')}
                confirmLabel={deleteLabel}
                onConfirm={() => deletion.mutateAsync(id).then(navigation.goBack)}
                onClose={() => setIsAsking(false)}
            />
        </>
    );
};

const DepartmentFormScreen = ({ route }) => {
    const { t } = useTranslation();
    const id = route.params?.id;
    return id ? <ExistingDepartment id={id} /> : <DepartmentForm title={t('people.departments.add')} />;
};

export default DepartmentFormScreen;
