import { onAuthStateChanged } from 'firebase/auth';
import { useEffect, useState } from 'react';
import { useServices } from '@/services/ServicesContext';

export function useAccountEmail() {
  const { auth } = useServices().firebase;
  const [email, setEmail] = useState(auth.currentUser?.email);
  useEffect(() => onAuthStateChanged(auth, (authUser) => setEmail(authUser?.email)), [auth]);
  return email;
}
