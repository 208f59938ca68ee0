import { useEffect, useState } from "react";
import {
  Card,
  Column,
  ListCard,
  ListRow,
  Avatar,
  Pill,
  Row,
  Section,
  Text,
} from "../../src/components/ui";
import { reportError } from "../../src/lib/reportError";
import type { AuthService } from "../../src/services";
import { DEMO_ACCOUNTS } from "../seed/demoAccounts";
import type { SentMessage } from "./SentMessage";

const POLL_INTERVAL_MS = 1500;

function useSentMessages(providersUrl: string): SentMessage[] {
  const [messages, setMessages] = useState<SentMessage[]>([]);
  useEffect(() => {
    async function loadMessages() {
      const response = await fetch(`${providersUrl}/panel/messages`);
      setMessages((await response.json()) as SentMessage[]);
    }
    const timer = setInterval(() => void loadMessages().catch(reportError), POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [providersUrl]);
  return messages;
}

interface DevPanelProps {
  auth: AuthService;
  providersUrl: string;
  onSignedIn?: () => void;
}

export function DevPanel({ auth, providersUrl, onSignedIn }: DevPanelProps) {
  const messages = useSentMessages(providersUrl);

  async function signInAs(role: string) {
    const response = await fetch(`${providersUrl}/panel/tokens/${role}`, { method: "POST" });
    if (!response.ok) throw new Error(await response.text());
    await auth.signInWithToken(await response.text());
    onSignedIn?.();
  }

  return (
    <Column gap="md">
      <Section title="Sign in as">
        <ListCard>
          {Object.values(DEMO_ACCOUNTS).map(({ name, role, contact }) => (
            <ListRow
              key={role}
              title={name}
              subtitle={`${role} · ${contact}`}
              leading={<Avatar name={name} />}
              onPress={() => signInAs(role)}
            />
          ))}
        </ListCard>
      </Section>
      <Section title="Sent codes and pushes">
        {messages.length === 0 && <Text color="muted">Nothing has been sent yet.</Text>}
        {messages.map(({ channel, to, text }, index) => (
          <Card key={index}>
            <Row>
              <Pill label={channel} />
              <Text variant="caption" color="muted" numberOfLines={1}>
                {to}
              </Text>
            </Row>
            <Text selectable>{text}</Text>
          </Card>
        ))}
      </Section>
    </Column>
  );
}
