use std::io;
use std::sync::{Arc, Mutex};

use tokio::io::{AsyncBufReadExt, AsyncWriteExt, BufReader};
use tokio::net::{TcpListener, TcpStream};

#[derive(Clone, Copy, Default)]
pub enum SmtpMode {
    #[default]
    Accept,
    /// Accepts the connection and sends nothing.
    Hang,
    RejectRecipient,
}

#[derive(Default)]
struct SmtpState {
    mode: SmtpMode,
    /// The envelope recipient and the text, with headers, of each message.
    messages: Vec<(String, String)>,
}

/// A minimal SMTP server on loopback that keeps the messages it receives.
pub struct SmtpListener {
    pub url: String,
    state: Arc<Mutex<SmtpState>>,
}

impl SmtpListener {
    pub async fn start() -> Self {
        let listener = TcpListener::bind("127.0.0.1:0").await.unwrap();
        let url = format!("smtp://{}", listener.local_addr().unwrap());
        let state = Arc::<Mutex<SmtpState>>::default();
        let shared_state = state.clone();
        tokio::spawn(async move {
            while let Ok((stream, _)) = listener.accept().await {
                tokio::spawn(handle_connection(stream, shared_state.clone()));
            }
        });
        Self { url, state }
    }

    pub fn set_mode(&self, mode: SmtpMode) {
        self.state.lock().unwrap().mode = mode;
    }

    pub fn get_messages(&self, email: &str) -> Vec<String> {
        let state = self.state.lock().unwrap();
        let messages = state
            .messages
            .iter()
            .filter(|(recipient, _)| recipient == email);
        messages.map(|(_, text)| text.clone()).collect()
    }

    pub fn get_latest_code(&self, email: &str) -> String {
        let message = self
            .get_messages(email)
            .pop()
            .expect("no mail was sent to the address");
        let code = message
            .lines()
            .find(|line| line.len() == 6 && line.parse::<u32>().is_ok());
        code.expect("the mail has no line with a code").to_owned()
    }
}

async fn handle_connection(mut stream: TcpStream, state: Arc<Mutex<SmtpState>>) -> io::Result<()> {
    let mode = state.lock().unwrap().mode;
    if let SmtpMode::Hang = mode {
        std::future::pending::<()>().await;
    }

    let (reader, mut writer) = stream.split();
    let mut lines = BufReader::new(reader).lines();
    let mut recipient = String::new();
    writer.write_all(b"220 ready\r\n").await?;
    while let Some(command) = lines.next_line().await? {
        let reply = match (command.strip_prefix("RCPT TO:"), mode) {
            (Some(_), SmtpMode::RejectRecipient) => "550 mailbox unavailable\r\n",
            (Some(address), _) => {
                recipient = address.trim_matches(['<', '>']).to_owned();
                "250 ok\r\n"
            }
            (None, _) if command == "DATA" => {
                writer.write_all(b"354 continue\r\n").await?;
                let mut text = String::new();
                while let Some(line) = lines.next_line().await?.filter(|line| line != ".") {
                    text += &(line + "\n");
                }
                state
                    .lock()
                    .unwrap()
                    .messages
                    .push((recipient.clone(), text));
                "250 queued\r\n"
            }
            (None, _) if command == "QUIT" => "221 bye\r\n",
            (None, _) => "250 ok\r\n",
        };
        writer.write_all(reply.as_bytes()).await?;
    }
    Ok(())
}
