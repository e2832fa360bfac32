import {createObjectSchema, createStringSchema, idSchema} from '../schemas';

export const pushRegistrationSchema = createObjectSchema({
  deviceId: idSchema.required(),
  pushToken: createStringSchema().required().max(4096),
});

export const sendAnnouncementSchema = createObjectSchema({
  announcementId: idSchema.required(),
});

export const tellFansSchema = createObjectSchema({
  eventId: idSchema.required(),
});
