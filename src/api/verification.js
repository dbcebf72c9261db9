import { invalidateOnChange, provideRecord } from './cache';
import { createCompanyTags } from './companies';
import { verificationApi } from './generated/verification';

verificationApi.enhanceEndpoints({
  endpoints: {
    getVerification: { providesTags: provideRecord('verification', 'companyId') },
    submitVerification: {
      invalidatesTags: invalidateOnChange(({ companyId }) => createCompanyTags(companyId)),
    },
  },
});

export { useGetVerificationQuery, useSubmitVerificationMutation } from './generated/verification';
