// What people may change about themselves.
import * as v from 'valibot';
import { image } from '../photos.js';
import { employeeFields } from './employee.js';

export const ownPhoneInput = v.object({ phone: employeeFields.phone });

export const ownPhotoInput = v.object({ image });
