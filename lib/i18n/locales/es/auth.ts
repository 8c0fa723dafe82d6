import type { auth as english } from '../en/auth';

export const auth: typeof english = {
  tagline: 'Para el personal de crédito',
  signIn: 'Iniciar sesión',
  email: 'Correo electrónico',
  password: 'Contraseña',
  showPassword: 'Mostrar la contraseña',
  hidePassword: 'Ocultar la contraseña',
  help: 'Su administrador crea las cuentas y restablece las contraseñas.',
};
