export interface MailMessage {
  to: string;
  subject: string;
  text: string;
  html: string;
}

export interface MailRail {
  sendMail(message: MailMessage): Promise<void>;
}
