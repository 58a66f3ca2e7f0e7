import * as z from 'zod';

const publicConfigSchema = z.object({
  EXPO_PUBLIC_FIREBASE_API_KEY: z.string().min(1),
  EXPO_PUBLIC_FIREBASE_PROJECT_ID: z.string().min(1),
  EXPO_PUBLIC_FIREBASE_APP_ID: z.string().min(1),
  EXPO_PUBLIC_TERMS_URL: z.url(),
  EXPO_PUBLIC_PRIVACY_URL: z.url(),
});

type Variables = Record<keyof z.infer<typeof publicConfigSchema>, string | undefined>;

/** Throws an error that names each missing or invalid variable. */
export function parsePublicConfig(variables: Variables) {
  const { data, error } = publicConfigSchema.safeParse(variables);
  if (error) {
    const names = error.issues.map((issue) => issue.path.join()).join(', ');
    throw new Error(`Missing or invalid configuration: ${names}. See .env.example.`);
  }
  return {
    firebaseOptions: {
      apiKey: data.EXPO_PUBLIC_FIREBASE_API_KEY,
      projectId: data.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
      appId: data.EXPO_PUBLIC_FIREBASE_APP_ID,
    },
    legalUrls: { terms: data.EXPO_PUBLIC_TERMS_URL, privacy: data.EXPO_PUBLIC_PRIVACY_URL },
  };
}
