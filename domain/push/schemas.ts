import {createObjectSchema, createStringSchema, idSchema} from '../schemas';

export const pushRegistrationSchema = createObjectSchema({
  deviceId: idSchema.required(),
  pushToken: createStringSchema()
    .required()
    .matches(
      /^[ -~]{1,4096}$/,
      'A push token is 1 to 4,096 printable ASCII characters.',
    ),
});

export const sendAnnouncementSchema = createObjectSchema({
  announcementId: idSchema.required(),
});

export const tellFansSchema = createObjectSchema({
  eventId: idSchema.required(),
});
