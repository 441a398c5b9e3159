// Picks one or several departments, but not `outside` or any under it. `noneLabel` offers none.
import { itemOf } from '@staffroom/functions/domain/catalog';
import { departmentTree, withDescendants } from '@staffroom/functions/domain/people/departments';
import { useMemo } from 'react';
import { useCatalog } from '../../hooks/session';
import { ChoiceBox } from '../kit';

const DepartmentBox = ({ outside, noneLabel, ...box }) => {
    const catalog = useCatalog('departments').data;
    const options = useMemo(() => {
        const leftOut = withDescendants(catalog, [outside]);
        const departments = departmentTree(catalog)
            .filter(({ id }) => !leftOut.includes(id))
            .map(({ id, name, parentId }) => ({
                value: id,
                label: name,
                detail: itemOf(catalog, parentId)?.name,
            }));
        return noneLabel ? [{ value: null, label: noneLabel }, ...departments] : departments;
    }, [catalog, outside, noneLabel]);
    return <ChoiceBox options={options} {...box} />;
};

export default DepartmentBox;
