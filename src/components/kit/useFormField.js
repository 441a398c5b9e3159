// Binds a control to a field of a `useActionForm`, and tells the form that its errors will be seen.
import { useEffect } from 'react';
import { useController } from 'react-hook-form';

export const useFormField = ({ control, shownFields }, name) => {
    const { field, fieldState } = useController({ control, name });
    useEffect(() => {
        shownFields.add(name);
        return () => shownFields.delete(name);
    }, [shownFields, name]);
    return { ...field, error: fieldState.error?.message };
};
