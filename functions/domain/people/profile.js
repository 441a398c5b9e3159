// What people may change about themselves.
import * as v from 'valibot';
import { employeeFields } from './employee.js';
import { image } from '../photos.js';

export const ownPhoneInput = v.object({ phone: employeeFields.phone });

export const ownPhotoInput = v.object({ image });
