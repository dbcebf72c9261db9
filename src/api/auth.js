export { useRequestCodeMutation, useVerifyCodeMutation } from './generated/auth';
export { useGetAboutQuery } from './generated/operations';
