import { updateUserSchema } from "@doorstep/contract/accounts";
import {
  MAX_BIO_LENGTH,
  businessProfileSchema,
} from "@doorstep/contract/businesses";
import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactNode } from "react";
import { useForm, useWatch } from "react-hook-form";
import { FormScreen } from "../../components/forms/form-screen";
import { FormTextField } from "../../components/forms/form-text-field";
import { useAccount, useSetAccount } from "../../platform/account";
import { useRuntime } from "../../platform/runtime";
import { LogoField, useLogo } from "./logo-field";
import type { BusinessFormProps } from "./onboarding-step";

const detailsSchema = businessProfileSchema.extend(updateUserSchema.shape);

export function DetailsScreen({ step }: BusinessFormProps): ReactNode {
  const { api, http } = useRuntime();
  const { user, business } = useAccount();
  const saveBusiness = api.useMutation("post", "/v1/business", {
    onSuccess: useSetAccount(),
  });
  const form = useForm({
    resolver: zodResolver(detailsSchema),
    defaultValues: {
      name: business?.name ?? "",
      displayName: user.displayName,
      bio: business?.bio ?? "",
    },
  });
  const { control } = form;
  const [name, bio = ""] = useWatch({ control, name: ["name", "bio"] });
  const logo = useLogo(business?.logoUrl ?? null, (photoId) =>
    form.setValue("logoPhotoId", photoId, { shouldDirty: true }),
  );

  return (
    <FormScreen
      title="Business details"
      {...step}
      form={form}
      blockedBy={logo.upload.isPending ? "Uploading your logo" : undefined}
      save={async ({ displayName, ...profile }) => {
        await http.PATCH("/v1/me", { body: { displayName } });
        await saveBusiness.mutateAsync({ body: profile });
      }}
    >
      {step?.intro}
      <FormTextField
        control={control}
        name="name"
        label="Business name"
        autoCapitalize="words"
        autoComplete="organization"
      />
      <FormTextField
        control={control}
        name="displayName"
        label="Your name"
        hint="Clients see it on bookings and in chat."
        autoCapitalize="words"
        autoComplete="name"
      />
      <LogoField businessName={name} logo={logo} />
      <FormTextField
        control={control}
        name="bio"
        label="Bio"
        placeholder="What you do best, and for how long"
        hint={`Optional. ${bio.length} of ${MAX_BIO_LENGTH} characters.`}
        multiline
      />
    </FormScreen>
  );
}
